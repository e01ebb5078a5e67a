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
import { answerWithShortcut } from './shortcut';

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
    ({ c, query }) => answerWithShortcut(c, liveTopics, () => liveTopics.pageBody(query)),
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
    ({ c, params }) =>
      answerWithShortcut(c, liveTopics, async () => {
        const body = await liveTopics.topicBody(params.id);
        if (!body) throw notFound('topic');
        return body;
      }),
  );

  endpoint(
    {
      method: 'get',
      path: '/overview',
      summary: 'Counts by category, the newest topic, and recent withdrawals',
      access: 'public',
      answer: overviewSchema,
    },
    ({ c }) => answerWithShortcut(c, liveTopics, overviewBody),
  );
}
