import * as z from 'zod';

import type { Services } from '../services';
import { pingDatabase } from '../storage/database/health';
import type { Endpoint } from '../http/endpoint';

export function healthRoutes(endpoint: Endpoint, { storage }: Services): void {
  endpoint(
    {
      method: 'get',
      path: '/health',
      summary: 'Succeeds once the server is ready',
      access: 'public',
      answer: z.object({ ready: z.literal(true) }),
    },
    async () => {
      await pingDatabase(storage.db);
      return { ready: true } as const;
    },
  );
}
