import type { reactionCalls } from '@opinion-spectrum/contract/calls';

import { perMinute } from '../http/account-rate';
import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { createReactionWriter } from '../storage/reactions/reaction-writer';
import { readOwnReactions, readRange } from '../storage/reactions/reader-history';
import { createRecapReader } from '../storage/reactions/recap';
import { createTallyReader } from '../storage/reactions/tallies';

/** High enough for a long offline queue to drain. Counted in each process. */
const REACTIONS_PER_MINUTE = 300;

export function reactionRoutes({ storage }: Services): Handlers<typeof reactionCalls> {
  const record = createReactionWriter(storage);
  const readTally = createTallyReader(storage.db);
  const readRecap = createRecapReader(storage.db);
  const countReaction = perMinute(REACTIONS_PER_MINUTE);

  return {
    'GET /time': async () => ({ now: storage.clock().toISOString() }),
    'PUT /opinions/:id/reaction': async ({ caller, params, body }) => {
      const now = storage.clock().getTime();
      await countReaction(caller.id);
      const chosenAt = body.chosenAt ? Math.min(Date.parse(body.chosenAt), now) : now;
      return record({ userId: caller.id, opinionId: params.id, choice: body.choice, chosenAt });
    },
    'GET /opinions/:id/tally': ({ caller, params }) =>
      readTally({ id: params.id, userId: caller.id }),
    'GET /topics/:id/recap': ({ caller, params }) =>
      readRecap({ id: params.id, userId: caller.id }),
    'GET /me/reactions': ({ caller, query }) =>
      readOwnReactions(storage.db, caller.id, query.cursor),
    'GET /me/range': ({ caller }) => readRange(storage.db, caller.id, storage.clock()),
  };
}
