import { codeEntrySchema, settingsSchema } from '@opinion-spectrum/contract/schemas';

import { confirmCode, resendCode } from '../auth/subscriptions';
import { clientAddress } from '../http/client-address';
import type { Services } from '../services';
import type { Endpoint } from '../http/endpoint';

export function newsletterRoutes(endpoint: Endpoint, { accounts, config }: Services): void {
  endpoint(
    {
      method: 'post',
      path: '/newsletter/confirm',
      summary:
        'Confirms a pending subscription with the mailed code, which also proves the address',
      access: 'reader',
      body: codeEntrySchema,
      answer: settingsSchema,
    },
    ({ c, caller, body }) =>
      confirmCode(accounts, { ...caller, client: clientAddress(c, config) }, body.code),
  );

  endpoint(
    {
      method: 'post',
      path: '/newsletter/resend',
      summary: 'Mails a new code, which replaces the earlier one',
      access: 'reader',
      answer: settingsSchema,
    },
    ({ c, caller }) => resendCode(accounts, { ...caller, client: clientAddress(c, config) }),
  );
}
