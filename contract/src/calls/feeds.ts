import {
  newFeedSchema,
  feedListSchema,
  feedSchema,
  suggestionsQuerySchema,
  suggestionsSchema,
} from '../schemas';
import type { Calls } from './call';

export const feedCalls = {
  'GET /editor/sources': {
    summary: 'List the feeds that suggestions come from',
    access: 'editor',
    answer: feedListSchema,
  },
  'POST /editor/sources': {
    summary: 'Read a feed now and add it',
    access: 'editor',
    body: newFeedSchema,
    answer: feedSchema,
    status: 201,
  },
  'POST /editor/sources/starter': {
    summary: 'Add the starter feeds, to be read in the background',
    access: 'editor',
    answer: feedListSchema,
  },
  'DELETE /editor/sources/:id': {
    summary: 'Remove a feed and its suggestions',
    access: 'editor',
  },
  'GET /editor/suggestions': {
    summary: "Rank the feeds' articles against some words, or list the newest",
    access: 'editor',
    query: suggestionsQuerySchema,
    answer: suggestionsSchema,
  },
} satisfies Calls;
