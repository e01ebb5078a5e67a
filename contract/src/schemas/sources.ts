import * as z from 'zod';

import { LONGEST, SUGGESTION_PAGE } from '../limits';
import { countSchema, idSchema, linkSchema, pageSize, timeSchema, trimmedText } from './fields';

const feedName = trimmedText(LONGEST.publication);

export const newFeedSchema = z.object({
  url: linkSchema.min(1, 'Enter the address of a site or its feed.'),
  name: feedName.optional(),
});

export const feedNameSchema = z.object({ name: feedName.nullable() });

export const feedSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    /** `name` if an editor gave one, and otherwise the feed's own title. */
    title: z.string(),
    name: z.string().nullable(),
    itemCount: countSchema,
    /** Null until the first attempt to read it. */
    checkedAt: timeSchema.nullable(),
    lastError: z.string().nullable(),
  })
  .meta({ id: 'Source' });

export const addedFeedSchema = feedSchema.extend({ alreadyListed: z.boolean() });

export const feedImportSchema = z.object({
  added: countSchema,
  alreadyListed: countSchema,
  /** The file's addresses that are not on the web. */
  skipped: z.array(z.string()),
});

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
  excerpt: z.string(),
  publishedAt: timeSchema.nullable(),
});

export const suggestionsSchema = z.object({ articles: z.array(articleSchema) });

const storySchema = z.object({ title: z.string(), articles: z.array(articleSchema) });

export const storiesSchema = z.object({ stories: z.array(storySchema) });

export const lookupSchema = z.object({ url: linkSchema.min(1, "Enter the article's link.") });

export const articleDetailsSchema = articleSchema
  .omit({ publishedAt: true })
  .extend({ paywalled: z.boolean() });

export type AddedFeed = z.infer<typeof addedFeedSchema>;
export type FeedImport = z.infer<typeof feedImportSchema>;
export type Story = z.infer<typeof storySchema>;
export type ArticleDetails = z.infer<typeof articleDetailsSchema>;
export type Source = z.infer<typeof feedSchema>;
export type Article = z.infer<typeof articleSchema>;
