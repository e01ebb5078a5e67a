import {
  cursorQuerySchema,
  ownReactionPageSchema,
  ownTallySchema,
  rangeSchema,
  reactionRequestSchema,
  reactionResultSchema,
  recapSchema,
  serverTimeSchema,
} from '../schemas';
import type { Calls } from './call';

export const reactionCalls = {
  'GET /time': {
    summary: "The server's clock, for estimating chosenAt",
    access: 'public',
    answer: serverTimeSchema,
  },
  'PUT /opinions/:id/reaction': {
    summary: 'React to an opinion. The latest choice wins',
    access: 'reader',
    body: reactionRequestSchema,
    answer: reactionResultSchema,
  },
  'GET /opinions/:id/tally': {
    summary: 'How others reacted, once this reader has',
    access: 'reader',
    answer: ownTallySchema,
  },
  'GET /topics/:id/recap': {
    summary: 'The whole debate, once this reader has reacted to all four opinions',
    access: 'reader',
    answer: recapSchema,
  },
  'GET /me/reactions': {
    summary: "This reader's reactions",
    access: 'reader',
    query: cursorQuerySchema,
    answer: ownReactionPageSchema,
  },
  'GET /me/range': {
    summary: 'How widely this reader has read',
    access: 'reader',
    answer: rangeSchema,
  },
} satisfies Calls;
