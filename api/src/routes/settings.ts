import type { settingsCalls } from '@opinion-spectrum/contract/calls';

import { changeSettings, confirmCode, resendCode } from '../auth/subscriptions';
import { clientAddress } from '../http/client-address';
import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { readSettings } from '../storage/settings/settings';

export function settingsRoutes({
  accounts,
  config,
  storage,
}: Services): Handlers<typeof settingsCalls> {
  return {
    'GET /settings': ({ caller }) => readSettings(storage.db, caller.id),
    'PUT /settings': ({ c, caller, body }) =>
      changeSettings(accounts, { ...caller, client: clientAddress(c, config) }, body),
    'POST /newsletter/confirm': ({ c, caller, body }) =>
      confirmCode(accounts, { ...caller, client: clientAddress(c, config) }, body.code),
    'POST /newsletter/resend': ({ c, caller }) =>
      resendCode(accounts, { ...caller, client: clientAddress(c, config) }),
  };
}
