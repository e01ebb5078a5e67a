import type { accountCalls } from '@opinion-spectrum/contract/calls';

import { mailAddressCode, proveAddress } from '../auth/address-proof';
import { mailLink, redeemCode, redeemLink } from '../auth/email-links';
import { setPassword, signIn, signUp } from '../auth/passwords';
import { deleteAccount, signOut } from '../auth/sessions';
import { perMinute } from '../http/account-rate';
import { clientAddress } from '../http/client-address';
import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { exportAccount } from '../storage/accounts/account-export';

const EXPORTS_PER_MINUTE = 10;

export function accountRoutes({
  accounts,
  config,
  storage,
}: Services): Handlers<typeof accountCalls> {
  const countExport = perMinute(EXPORTS_PER_MINUTE);
  return {
    'POST /auth/sign-up': ({ c, body }) => signUp(accounts, body, clientAddress(c, config)),
    'POST /auth/sign-in': ({ c, body }) => signIn(accounts, body, clientAddress(c, config)),
    'POST /auth/email-link': ({ c, body }) => mailLink(accounts, body, clientAddress(c, config)),
    'POST /auth/email-link/verify': ({ c, caller, body }) =>
      'token' in body
        ? redeemLink(accounts, body.token)
        : redeemCode(accounts, body, { client: clientAddress(c, config), signedInAs: caller?.id }),
    'POST /auth/sign-out': ({ caller }) => signOut(storage, caller),
    'GET /me': async ({ caller: { id, email, role } }) => ({ id, email, role }),
    'PUT /me/password': ({ c, caller, body }) =>
      setPassword(accounts, caller, body.password, clientAddress(c, config)),
    'POST /me/confirm-email': async ({ c, caller, body: { code } }) => {
      const client = clientAddress(c, config);
      if (!code) return { confirmed: !(await mailAddressCode(accounts, caller, client)) };
      await proveAddress(accounts, caller, code, client);
      return { confirmed: true };
    },
    'GET /me/export': async ({ caller }) => {
      await countExport(caller.id);
      const addressHash = accounts.keys.hash('address', caller.email);
      return exportAccount(storage, { ...caller, addressHash });
    },
    'DELETE /me': ({ caller }) => deleteAccount(storage, caller),
  };
}
