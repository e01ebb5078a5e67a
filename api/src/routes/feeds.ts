import type { feedCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import { STARTER_FEEDS } from '../ingest/starter-feeds';
import type { Services } from '../services';
import { listFeeds, nameFeed, queueFeeds, removeFeed } from '../storage/feeds/feeds';
import { suggestArticles } from '../storage/feeds/suggestions';

export function feedRoutes({ storage, feedService }: Services): Handlers<typeof feedCalls> {
  return {
    'GET /editor/sources': async () => ({ sources: await listFeeds(storage) }),
    'POST /editor/sources': ({ body }) => feedService.add(body.url, body.name),
    'POST /editor/sources/starter': async () => {
      await queueFeeds(storage, STARTER_FEEDS);
      return { sources: await listFeeds(storage) };
    },
    'POST /editor/sources/opml': ({ file }) => feedService.importOpml(file),
    'PUT /editor/sources/:id': ({ params, body }) => nameFeed(storage, params.id, body.name),
    'DELETE /editor/sources/:id': ({ params }) => removeFeed(storage, params.id),
    'GET /editor/suggestions': async ({ query }) => ({
      articles: await suggestArticles(storage, query.q, query.limit),
    }),
    'GET /editor/stories': async () => ({ stories: await feedService.stories() }),
    'POST /editor/articles/lookup': ({ body }) => feedService.lookUp(body.url),
  };
}
