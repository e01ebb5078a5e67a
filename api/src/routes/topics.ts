import type { topicCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import { answerReady } from '../http/ready-answer';
import { readyJson, type ReadyBody } from '../lib/ready-body';
import { notFound } from '../lib/refusal';
import type { Services } from '../services';
import { readOverview } from '../storage/topics/public-topics';

export function topicRoutes({
  liveTopics,
  storage,
  samples,
}: Services): Handlers<typeof topicCalls> {
  const overviewBody = (): Promise<ReadyBody> =>
    liveTopics.remember('overview', async () => {
      const { name } = await liveTopics.publication();
      return readyJson({ name, ...(await readOverview(storage.db)), samples });
    });

  return {
    'GET /topics': async ({ c, query }) => answerReady(c, await liveTopics.pageBody(query)),
    'GET /topics/:id': async ({ c, params }) => {
      const body = await liveTopics.topicBody(params.id);
      if (!body) throw notFound('topic');
      return answerReady(c, body);
    },
    'GET /overview': async ({ c }) => answerReady(c, await overviewBody()),
  };
}
