import * as z from 'zod';

import type { Calls } from './call';

export const healthCalls = {
  'GET /health': {
    summary: 'Succeeds once the server is ready',
    access: 'public',
    answer: z.object({ ready: z.literal(true) }),
  },
} satisfies Calls;
