import type { flagCalls } from '@opinion-spectrum/contract/calls';

import { perMinute } from '../http/account-rate';
import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { recordFlag } from '../storage/flags/flags';

const FLAGS_PER_MINUTE = 60;

export function flagRoutes({ storage }: Services): Handlers<typeof flagCalls> {
  const countFlag = perMinute(FLAGS_PER_MINUTE);
  return {
    'PUT /opinions/:id/flag': async ({ caller, params, body }) => {
      await countFlag(caller.id);
      await recordFlag(storage, { userId: caller.id, opinionId: params.id, reason: body.reason });
    },
  };
}
