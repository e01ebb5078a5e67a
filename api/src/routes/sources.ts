import {
  idParamsSchema,
  newSourceSchema,
  sourceListSchema,
  sourceSchema,
  suggestionsQuerySchema,
  suggestionsSchema,
} from '@opinion-spectrum/contract/schemas';

import { STARTER_FEEDS } from '../ingest/starter-feeds';
import type { Services } from '../services';
import { listSources, queueSources, removeSource } from '../storage/feeds/sources';
import type { Endpoint } from '../http/endpoint';

export function sourceRoutes(mount: Endpoint, { storage, newsSource }: Services): void {
  mount(
    {
      method: 'get',
      path: '/editor/sources',
      summary: 'List the feeds that suggestions come from',
      access: 'editor',
      answer: sourceListSchema,
    },
    async () => ({ sources: await listSources(storage) }),
  );

  mount(
    {
      method: 'post',
      path: '/editor/sources',
      summary: 'Read a feed now and add it',
      access: 'editor',
      body: newSourceSchema,
      answer: sourceSchema,
      status: 201,
    },
    ({ body }) => newsSource.add(body.url),
  );

  mount(
    {
      method: 'post',
      path: '/editor/sources/starter',
      summary: 'Add the starter feeds, to be read in the background',
      access: 'editor',
      answer: sourceListSchema,
    },
    async () => {
      await queueSources(storage, STARTER_FEEDS);
      return { sources: await listSources(storage) };
    },
  );

  mount(
    {
      method: 'delete',
      path: '/editor/sources/:id',
      summary: 'Remove a feed and its suggestions',
      access: 'editor',
      params: idParamsSchema,
    },
    ({ params }) => removeSource(storage, params.id),
  );

  mount(
    {
      method: 'get',
      path: '/editor/suggestions',
      summary: "Rank the feeds' articles against some words, or list the newest",
      access: 'editor',
      query: suggestionsQuerySchema,
      answer: suggestionsSchema,
    },
    async ({ query }) => ({ articles: await newsSource.suggest(query.q, query.limit) }),
  );
}
