import * as z from 'zod';

import { LONGEST, SUGGESTION_PAGE } from '../limits';
import { countSchema, idSchema, linkSchema, pageSize, timeSchema, trimmedText } from './fields';

export const newFeedSchema = z.object({ url: linkSchema.min(1, "Enter the feed's address.") });

export const feedSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    title: z.string(),
    itemCount: countSchema,
    /** Null until the first attempt to read it. */
    checkedAt: timeSchema.nullable(),
    lastError: z.string().nullable(),
  })
  .meta({ id: 'Source' });

export const feedListSchema = z.object({ sources: z.array(feedSchema) });

export const suggestionsQuerySchema = z.object({
  q: trimmedText(LONGEST.summary).optional(),
  limit: pageSize(SUGGESTION_PAGE),
});

export const articleSchema = z.object({
  url: z.string(),
  headline: z.string(),
  publication: z.string(),
  byline: z.string().nullable(),
  publishedAt: timeSchema.nullable(),
});

export const suggestionsSchema = z.object({ articles: z.array(articleSchema) });

export type Source = z.infer<typeof feedSchema>;
export type Article = z.infer<typeof articleSchema>;
