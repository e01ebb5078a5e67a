import {
  archivePageSchema,
  archiveQuerySchema,
  searchPageSchema,
  searchQuerySchema,
} from '../schemas';
import type { Calls } from './call';

export const searchCalls = {
  'GET /topics/search': {
    summary: 'Published and archived topics that hold every word, title matches first',
    access: 'public',
    query: searchQuerySchema,
    answer: searchPageSchema,
  },
  'GET /archive': {
    summary: 'Published and archived topics in brief, newest first from any time',
    access: 'public',
    query: archiveQuerySchema,
    answer: archivePageSchema,
  },
} satisfies Calls;
