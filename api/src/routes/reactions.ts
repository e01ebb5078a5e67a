import {
  cursorQuerySchema,
  idParamsSchema,
  ownReactionPageSchema,
  ownTallySchema,
  rangeSchema,
  reactionRequestSchema,
  reactionResultSchema,
  recapSchema,
  serverTimeSchema,
} from '@opinion-spectrum/contract/schemas';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { tooManyRequests } from '../lib/refusal';
import type { Services } from '../services';
import { createReactionWriter } from '../storage/reactions/reaction-writer';
import { readOwnReactions, readRange } from '../storage/reactions/reader-history';
import { createRecapReader } from '../storage/reactions/recap';
import { createTallyReader } from '../storage/reactions/tallies';
import type { Endpoint } from '../http/endpoint';

/** Far above any person, so that a long offline queue drains. Counted in each process. */
const REACTIONS_PER_MINUTE = 300;

export function reactionRoutes(endpoint: Endpoint, { storage }: Services): void {
  const record = createReactionWriter(storage);
  const readTally = createTallyReader(storage.db);
  const readRecap = createRecapReader(storage.db);
  const limiter = new RateLimiterMemory({ points: REACTIONS_PER_MINUTE, duration: 60 });

  endpoint(
    {
      method: 'get',
      path: '/time',
      summary: "The server's clock, for estimating chosenAt",
      access: 'public',
      answer: serverTimeSchema,
    },
    async () => ({ now: storage.clock().toISOString() }),
  );

  endpoint(
    {
      method: 'put',
      path: '/opinions/:id/reaction',
      summary: 'React to an opinion. The latest choice wins',
      access: 'reader',
      params: idParamsSchema,
      body: reactionRequestSchema,
      answer: reactionResultSchema,
    },
    async ({ caller, params, body }) => {
      const now = storage.clock().getTime();
      await limiter.consume(caller.id).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw tooManyRequests(msBeforeNext);
      });
      const chosenAt = body.chosenAt ? Math.min(Date.parse(body.chosenAt), now) : now;
      return record({ userId: caller.id, opinionId: params.id, choice: body.choice, chosenAt });
    },
  );

  endpoint(
    {
      method: 'get',
      path: '/opinions/:id/tally',
      summary: 'How others reacted, once this reader has',
      access: 'reader',
      params: idParamsSchema,
      answer: ownTallySchema,
    },
    ({ caller, params }) => readTally({ id: params.id, userId: caller.id }),
  );

  endpoint(
    {
      method: 'get',
      path: '/topics/:id/recap',
      summary: 'The whole debate, once this reader has reacted to all four opinions',
      access: 'reader',
      params: idParamsSchema,
      answer: recapSchema,
    },
    ({ caller, params }) => readRecap({ id: params.id, userId: caller.id }),
  );

  endpoint(
    {
      method: 'get',
      path: '/me/reactions',
      summary: "This reader's reactions",
      access: 'reader',
      query: cursorQuerySchema,
      answer: ownReactionPageSchema,
    },
    ({ caller, query }) => readOwnReactions(storage.db, caller.id, query.cursor),
  );

  endpoint(
    {
      method: 'get',
      path: '/me/range',
      summary: 'How widely this reader has read',
      access: 'reader',
      answer: rangeSchema,
    },
    ({ caller }) => readRange(storage.db, caller.id),
  );
}
