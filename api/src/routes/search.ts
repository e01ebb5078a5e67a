import type { searchCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import { answerReady } from '../http/ready-answer';
import { readyJson } from '../lib/ready-body';
import type { Services } from '../services';
import { readArchive } from '../storage/search/archive';

export function searchRoutes({ liveTopics, storage }: Services): Handlers<typeof searchCalls> {
  return {
    'GET /topics/search': ({ query }) => liveTopics.search.find(query.q, query.cursor),
    'GET /archive': async ({ c, query }) => {
      const body = await liveTopics.remember(`archive ${JSON.stringify(query)}`, async () =>
        readyJson(await readArchive(storage.db, query)),
      );
      return answerReady(c, body);
    },
  };
}
