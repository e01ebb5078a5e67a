import * as z from 'zod';

import { CATEGORIES, canonicalFilter, categoryLabel } from '../categories';
import { LONGEST, SHORTEST, TOPIC_PAGE } from '../limits';
import { countCharacters } from '../text/characters';
import {
  categorySchema,
  countSchema,
  cursorQuerySchema,
  idSchema,
  nextCursorSchema,
  pageSize,
  positionSchema,
  timeSchema,
  trimmedText,
} from './fields';
import { pictureSchema } from './pictures';

export const TOPIC_STATES = ['draft', 'scheduled', 'published', 'archived'] as const;

export const factSchema = z.object({
  id: idSchema,
  text: z.string(),
  sourceUrl: z.string().nullable(),
});

export const opinionSchema = z.object({
  id: idSchema,
  position: positionSchema,
  url: z.string(),
  headline: z.string(),
  publication: z.string(),
  byline: z.string().nullable(),
  paywalled: z.boolean(),
  bullets: z.array(z.string()),
});

/** A topic as every reader gets it, with its opinions sorted by position. */
export const topicSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    category: categorySchema,
    summary: z.string(),
    picture: pictureSchema.nullable(),
    publishAt: timeSchema,
    state: z.enum(TOPIC_STATES),
    leftLabel: z.string().nullable(),
    rightLabel: z.string().nullable(),
    /** The result of a second placement, for as long as it holds for these opinions. */
    placement: z.enum(['agreed', 'settled']).nullable(),
    /** Oldest first. `correction` and `correctedAt` repeat the newest. */
    corrections: z.array(z.object({ text: z.string(), at: timeSchema })),
    correction: z.string().nullable(),
    correctedAt: timeSchema.nullable(),
    updatedAt: timeSchema,
    facts: z.array(factSchema),
    opinions: z.array(opinionSchema),
  })
  .meta({ id: 'Topic' });

export const topicStubSchema = topicSchema.pick({
  id: true,
  title: true,
  category: true,
  publishAt: true,
});

const lettersOf = (name: string): string => name.toLowerCase().replace(/[\s+]/g, '');

const categoryListSchema = z
  .string()
  .transform((list) =>
    list
      .split(',')
      .map(lettersOf)
      .filter(Boolean)
      .map(
        (name) =>
          CATEGORIES.find((category) => lettersOf(categoryLabel(category)) === name) ?? name,
      ),
  )
  .pipe(
    z
      .array(z.string())
      .refine(
        (names) => names.every((name) => categorySchema.safeParse(name).success),
        `Choose among ${CATEGORIES.join(', ')}.`,
      ),
  )
  .transform((names) => canonicalFilter(CATEGORIES.filter((category) => names.includes(category))));

export const topicsQuerySchema = cursorQuerySchema.extend({
  categories: categoryListSchema.optional(),
  limit: pageSize(TOPIC_PAGE),
});

export const topicPageSchema = z.object({
  topics: z.array(topicSchema),
  nextCursor: nextCursorSchema,
});

export const searchQuerySchema = cursorQuerySchema.extend({
  q: trimmedText(LONGEST.searchTerm).refine(
    (term) => countCharacters(term) >= SHORTEST.searchTerm,
    `Type at least ${SHORTEST.searchTerm} characters.`,
  ),
});

export const searchPageSchema = z.object({
  results: z.array(topicStubSchema),
  nextCursor: nextCursorSchema,
});

/** What a device needs to know about the whole archive, whatever its filter. */
export const overviewSchema = z.object({
  counts: z.record(categorySchema, countSchema),
  newest: topicStubSchema.nullable(),
  withdrawnIds: z.array(idSchema),
  /** Changes whenever any live topic does, or one is published or withdrawn. */
  version: z.string(),
  /** True when the server is showing the demo's sample data. */
  samples: z.boolean(),
});

export type TopicState = (typeof TOPIC_STATES)[number];
export type Fact = z.infer<typeof factSchema>;
export type Opinion = z.infer<typeof opinionSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type TopicStub = z.infer<typeof topicStubSchema>;
export type TopicPage = z.infer<typeof topicPageSchema>;
export type SearchPage = z.infer<typeof searchPageSchema>;
export type Overview = z.infer<typeof overviewSchema>;
