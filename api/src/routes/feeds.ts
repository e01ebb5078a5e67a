import type { feedCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import { STARTER_FEEDS } from '../ingest/starter-feeds';
import type { Services } from '../services';
import { listSources, queueSources, removeSource } from '../storage/feeds/sources';

export function feedRoutes({ storage, newsSource }: Services): Handlers<typeof feedCalls> {
  return {
    'GET /editor/sources': async () => ({ sources: await listSources(storage) }),
    'POST /editor/sources': ({ body }) => newsSource.add(body.url),
    'POST /editor/sources/starter': async () => {
      await queueSources(storage, STARTER_FEEDS);
      return { sources: await listSources(storage) };
    },
    'DELETE /editor/sources/:id': ({ params }) => removeSource(storage, params.id),
    'GET /editor/suggestions': async ({ query }) => ({
      articles: await newsSource.suggest(query.q, query.limit),
    }),
  };
}
