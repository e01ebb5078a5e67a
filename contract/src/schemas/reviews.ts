import * as z from 'zod';

import { POSITIONS } from '../positions';
import { countSchema, idSchema, timeSchema } from './fields';
import { opinionSchema, topicSchema } from './topics';

/** A key is no opinion's id, and changes whenever its argument does. */
const argumentSchema = z.object({ key: z.string(), bullets: z.array(z.string()) });

/** A topic's arguments in no telling order, with every mention of their sources hidden. */
export const reviewSchema = topicSchema
  .pick({ title: true, leftLabel: true, rightLabel: true })
  .extend({ topicId: idSchema, arguments: z.array(argumentSchema) });

export const reviewListSchema = z.object({ reviews: z.array(reviewSchema) });

const WHOLE_ORDER = 'Send each of the four keys once, from left to right.';

export const placementRequestSchema = z.object({
  order: z
    .array(z.string(), WHOLE_ORDER)
    .length(POSITIONS.length, WHOLE_ORDER)
    .refine((keys) => new Set(keys).size === keys.length, WHOLE_ORDER),
});

/** Both orders as keys from left to right, and the arguments as they were when placed. */
export const comparisonSchema = z
  .object({
    agrees: z.boolean(),
    authorOrder: z.array(z.string()),
    reviewerOrder: z.array(z.string()),
    arguments: z.array(opinionSchema.extend({ key: z.string() })),
  })
  .meta({ id: 'Comparison' });

export const reviewProgressSchema = z.object({
  role: z.enum(['author', 'reviewer', 'colleague']),
  /** How many other editors have never been sent the topic's sources. */
  blindEditors: countSchema,
  comparison: comparisonSchema.nullable(),
});

const topicChangeSchema = z.object({
  at: timeSchema,
  /** The editor's address, or null once their account is deleted. */
  editor: z.string().nullable(),
  /** Paths such as `title`, `facts.0` and `opinions.2.position`. A bare list means a removal. */
  fields: z.array(z.string()),
  /** The state that the change put the topic in, if another than before. */
  state: topicSchema.shape.state.nullable(),
});

export const topicHistorySchema = z.object({ changes: z.array(topicChangeSchema) });

export type Review = z.infer<typeof reviewSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type ReviewProgress = z.infer<typeof reviewProgressSchema>;
export type TopicChange = z.infer<typeof topicChangeSchema>;
