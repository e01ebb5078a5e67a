import { searchPageSchema, searchQuerySchema } from '@opinion-spectrum/contract/schemas';

import type { Services } from '../services';
import type { Endpoint } from '../http/endpoint';

export function searchRoutes(endpoint: Endpoint, { liveTopics }: Services): void {
  endpoint(
    {
      method: 'get',
      path: '/topics/search',
      summary: 'Published and archived topics that hold every word, title matches first',
      access: 'public',
      query: searchQuerySchema,
      answer: searchPageSchema,
    },
    ({ query }) => liveTopics.search.find(query.q, query.cursor),
  );
}
