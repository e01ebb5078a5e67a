import * as z from 'zod';

import { statusSchema } from '../schemas';
import type { Calls } from './call';

export const healthCalls = {
  'GET /health': {
    summary: 'Succeeds once the server is ready',
    access: 'public',
    answer: z.object({ ready: z.literal(true) }),
  },
  'GET /editor/status': {
    summary: 'What is wrong with mail, backups, feeds or the proxy setting',
    access: 'editor',
    answer: statusSchema,
  },
} satisfies Calls;
