import { flagRequestSchema } from '../schemas';
import type { Calls } from './call';

export const flagCalls = {
  'PUT /opinions/:id/flag': {
    summary: "Flag an opinion for the editors. A reader's latest reason stands",
    access: 'reader',
    body: flagRequestSchema,
  },
} satisfies Calls;
