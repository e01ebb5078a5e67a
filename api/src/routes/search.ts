import type { searchCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';

export function searchRoutes({ liveTopics }: Services): Handlers<typeof searchCalls> {
  return {
    'GET /topics/search': ({ query }) => liveTopics.search.find(query.q, query.cursor),
  };
}
