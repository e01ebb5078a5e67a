import { passwordChangeSchema, userSchema } from '@opinion-spectrum/contract/schemas';

import { deleteAccount } from '../auth/sessions';
import { setPassword } from '../auth/passwords';
import { clientAddress } from '../http/client-address';
import type { Services } from '../services';
import type { Endpoint } from '../http/endpoint';

export function meRoutes(endpoint: Endpoint, { accounts, config, storage }: Services): void {
  endpoint(
    {
      method: 'get',
      path: '/me',
      summary: 'The signed-in user',
      access: 'reader',
      answer: userSchema,
    },
    async ({ caller: { id, email, role } }) => ({ id, email, role }),
  );

  endpoint(
    {
      method: 'put',
      path: '/me/password',
      summary: "Sets a password soon after a link sign-in, and ends the account's other sessions",
      access: 'reader',
      body: passwordChangeSchema,
    },
    ({ c, caller, body }) => setPassword(accounts, caller, body.password, clientAddress(c, config)),
  );

  endpoint(
    {
      method: 'delete',
      path: '/me',
      summary: 'Erases the account and takes its reactions out of every tally',
      access: 'reader',
    },
    ({ caller }) => deleteAccount(storage, caller),
  );
}
