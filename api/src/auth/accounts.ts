import type { Session } from '@opinion-spectrum/contract';

import type { Config } from '../lib/config';
import { writeForAddress } from '../storage/accounts/accounts';
import type { Storage } from '../storage/storage';
import type { AuthContext } from './context';
import { createLink, type NewLink, redeemLink } from './email-links';
import { createIdentify, type Identify } from './identify';
import { createKeys } from './keys';
import { createLimits } from './limits';
import { loadSecret } from './secret';

export type { Caller } from './identify';

export type Accounts = AuthContext & {
  /** Null unless the token belongs to an active session. */
  identify: Identify;
  /** A sign-in link that is not mailed, for the demo. */
  signInLink: (email: string) => Promise<string>;
  /** A proven account and its token without any mail, for the demo and benchmarks. */
  openSession: (email: string) => Promise<Session>;
};

export async function createAccounts(config: Config, storage: Storage): Promise<Accounts> {
  const keys = createKeys(await storage.write((tx) => loadSecret(tx, config)));
  const context = { config, storage, keys, limits: createLimits(keys) };
  const unmailedLink = (email: string): Promise<NewLink> =>
    writeForAddress(storage, email, (tx) => createLink(context, tx, email, 'sign_in'));
  return {
    ...context,
    identify: createIdentify(config, storage, keys),
    signInLink: async (email) => (await unmailedLink(email)).url,
    openSession: async (email) => redeemLink(context, (await unmailedLink(email)).token),
  };
}
