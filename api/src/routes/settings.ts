import { settingsChangeSchema, settingsSchema } from '@opinion-spectrum/contract/schemas';

import { changeSettings } from '../auth/subscriptions';
import { clientAddress } from '../http/client-address';
import type { Services } from '../services';
import { readSettings } from '../storage/settings/settings';
import type { Endpoint } from '../http/endpoint';

export function settingsRoutes(endpoint: Endpoint, { accounts, config, storage }: Services): void {
  endpoint(
    {
      method: 'get',
      path: '/settings',
      summary: "The reader's settings",
      access: 'reader',
      answer: settingsSchema,
    },
    ({ caller }) => readSettings(storage.db, caller.id),
  );

  endpoint(
    {
      method: 'put',
      path: '/settings',
      summary: 'Changes the given settings. Turning the newsletter on mails a code',
      access: 'reader',
      body: settingsChangeSchema,
      answer: settingsSchema,
    },
    ({ c, caller, body }) =>
      changeSettings(accounts, { ...caller, client: clientAddress(c, config) }, body),
  );
}
