import type { Config } from '../lib/config';
import { notSignedIn } from '../lib/refusal';
import { writeForAddress } from '../storage/accounts/accounts';
import type { Db } from '../storage/database/driver';
import { findSession } from '../storage/accounts/sessions';
import type { SendSignal, Storage } from '../storage/storage';
import type { Caller } from './identify';
import type { Keys } from './keys';
import type { Limits } from './limits';

/** What every account action works with. */
export type AuthContext = {
  config: Config;
  storage: Storage;
  keys: Keys;
  limits: Limits;
};

/** One transaction on the caller's account, refused if their session ended while it waited. */
export function writeAsCaller<Result>(
  storage: Storage,
  caller: Caller,
  work: (tx: Db, signal: SendSignal) => Promise<Result>,
): Promise<Result> {
  return writeForAddress(storage, caller.email, async (tx, signal) => {
    if (!(await findSession(tx, caller.sessionId))) throw notSignedIn();
    return work(tx, signal);
  });
}
