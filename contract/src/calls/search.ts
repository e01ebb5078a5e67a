import { searchPageSchema, searchQuerySchema } from '../schemas';
import type { Calls } from './call';

export const searchCalls = {
  'GET /topics/search': {
    summary: 'Published and archived topics that hold every word, title matches first',
    access: 'public',
    query: searchQuerySchema,
    answer: searchPageSchema,
  },
} satisfies Calls;
