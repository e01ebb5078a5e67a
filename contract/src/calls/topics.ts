import { namedOverviewSchema, topicPageSchema, topicSchema, topicsQuerySchema } from '../schemas';
import type { Calls } from './call';

export const topicCalls = {
  'GET /topics': {
    summary: 'Published and archived topics, newest first',
    access: 'public',
    query: topicsQuerySchema,
    answer: topicPageSchema,
  },
  'GET /topics/:id': {
    summary: 'One topic with its facts and opinions',
    access: 'public',
    answer: topicSchema,
  },
  'GET /overview': {
    summary: 'The name, counts by category, the newest topic, and recent withdrawals',
    access: 'public',
    answer: namedOverviewSchema,
  },
} satisfies Calls;
