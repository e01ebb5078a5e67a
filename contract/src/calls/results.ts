import { flagsSeenSchema, resultsSchema } from '../schemas';
import type { Calls } from './call';

export const resultCalls = {
  'GET /editor/topics/:id/results': {
    summary: "A topic's tallies, flags, turnout and newsletters, naming no reader",
    access: 'editor',
    answer: resultsSchema,
  },
  'PUT /editor/topics/:id/flags-seen': {
    summary:
      "Flags up to this time are no longer new in your list. Send the results' lastFlaggedAt",
    access: 'editor',
    body: flagsSeenSchema,
  },
} satisfies Calls;
