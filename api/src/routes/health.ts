import type { healthCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { findProblems } from '../status/problems';
import { pingDatabase } from '../storage/database/health';

export function healthRoutes(services: Services): Handlers<typeof healthCalls> {
  return {
    'GET /health': async () => {
      await pingDatabase(services.storage.db);
      return { ready: true } as const;
    },
    'GET /editor/status': async ({ c }) => ({
      problems: await findProblems(services, services.proxyCheck.problemOf(c)),
    }),
  };
}
