import {
  addedFeedSchema,
  articleDetailsSchema,
  feedImportSchema,
  feedListSchema,
  feedNameSchema,
  feedSchema,
  lookupSchema,
  newFeedSchema,
  storiesSchema,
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
    summary: 'Read a feed now and add it, by its address or that of its site',
    access: 'editor',
    body: newFeedSchema,
    answer: addedFeedSchema,
    status: 201,
  },
  'POST /editor/sources/starter': {
    summary: 'Add the starter feeds, to be read in the background',
    access: 'editor',
    answer: feedListSchema,
  },
  'POST /editor/sources/opml': {
    summary: "Add an OPML file's feeds, to be read in the background",
    access: 'editor',
    file: { largestBytes: 1024 * 1024 },
    answer: feedImportSchema,
  },
  'PUT /editor/sources/:id': {
    summary: 'Name a feed, or with null go back to its own title',
    access: 'editor',
    body: feedNameSchema,
    answer: feedSchema,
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
  'GET /editor/stories': {
    summary: "The last three days' articles, grouped into stories, most outlets first",
    access: 'editor',
    answer: storiesSchema,
  },
  'POST /editor/articles/lookup': {
    summary: "An article's details, from the feeds or else from its page",
    access: 'editor',
    body: lookupSchema,
    answer: articleDetailsSchema,
  },
} satisfies Calls;
