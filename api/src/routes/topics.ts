import {
  idParamsSchema,
  overviewSchema,
  topicPageSchema,
  topicSchema,
  topicsQuerySchema,
} from '@opinion-spectrum/contract/schemas';

import { type ReadyBody, readyJson } from '../lib/ready-body';
import { notFound } from '../lib/refusal';
import type { Services } from '../services';
import { readOverview } from '../storage/topics/public-topics';
import type { Endpoint } from '../http/endpoint';
import { answerReady } from '../http/ready-answer';

export function topicRoutes(endpoint: Endpoint, { liveTopics, storage, samples }: Services): void {
  const overviewBody = (): Promise<ReadyBody> =>
    liveTopics.remember('overview', async () =>
      readyJson({ ...(await readOverview(storage.db)), samples }),
    );

  endpoint(
    {
      method: 'get',
      path: '/topics',
      summary: 'Published and archived topics, newest first',
      access: 'public',
      query: topicsQuerySchema,
      answer: topicPageSchema,
    },
    async ({ c, query }) => answerReady(c, await liveTopics.pageBody(query)),
  );

  endpoint(
    {
      method: 'get',
      path: '/topics/:id',
      summary: 'One topic with its facts and opinions',
      access: 'public',
      params: idParamsSchema,
      answer: topicSchema,
    },
    async ({ c, params }) => {
      const body = await liveTopics.topicBody(params.id);
      if (!body) throw notFound('topic');
      return answerReady(c, body);
    },
  );

  endpoint(
    {
      method: 'get',
      path: '/overview',
      summary: 'Counts by category, the newest topic, and recent withdrawals',
      access: 'public',
      answer: overviewSchema,
    },
    async ({ c }) => answerReady(c, await overviewBody()),
  );
}
