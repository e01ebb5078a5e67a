import type { feedCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import { STARTER_FEEDS } from '../ingest/starter-feeds';
import type { Services } from '../services';
import { listFeeds, queueFeeds, removeFeed } from '../storage/feeds/feeds';

export function feedRoutes({ storage, feedService }: Services): Handlers<typeof feedCalls> {
  return {
    'GET /editor/sources': async () => ({ sources: await listFeeds(storage) }),
    'POST /editor/sources': ({ body }) => feedService.add(body.url),
    'POST /editor/sources/starter': async () => {
      await queueFeeds(storage, STARTER_FEEDS);
      return { sources: await listFeeds(storage) };
    },
    'DELETE /editor/sources/:id': ({ params }) => removeFeed(storage, params.id),
    'GET /editor/suggestions': async ({ query }) => ({
      articles: await feedService.suggest(query.q, query.limit),
    }),
  };
}
