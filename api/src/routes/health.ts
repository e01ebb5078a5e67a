import type { healthCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { pingDatabase } from '../storage/database/health';

export function healthRoutes({ storage }: Services): Handlers<typeof healthCalls> {
  return {
    'GET /health': async () => {
      await pingDatabase(storage.db);
      return { ready: true } as const;
    },
  };
}
