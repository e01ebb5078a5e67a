import * as z from 'zod';

import { countSchema, givenTimeSchema, idSchema, positionSchema, timeSchema } from './fields';
import { flagCountsSchema } from './flags';
import { recapSchema } from './reactions';

const opinionResultSchema = recapSchema.shape.opinions.element
  .pick({ opinionId: true, tally: true, camps: true })
  .extend({
    /** Null only in a draft. */
    position: positionSchema.nullable(),
    headline: z.string(),
    publication: z.string(),
    flags: flagCountsSchema,
  });

const newsletterCountsSchema = z.object({
  sent: countSchema,
  waiting: countSchema,
  failed: countSchema,
});

export const resultsSchema = z.object({
  title: z.string(),
  leftLabel: z.string().nullable(),
  rightLabel: z.string().nullable(),
  opinions: z.array(opinionResultSchema),
  commonGround: idSchema.nullable(),
  /** Readers who reacted to at least one opinion, and to all four. */
  readers: z.object({ started: countSchema, completed: countSchema }),
  /** A new account was under a day old when it first reacted to that opinion. */
  reactions: z.object({ total: countSchema, fromNewAccounts: countSchema }),
  /** Null where they were not counted: before an upgrade from 0.1.0, or across a restore. */
  newsletters: newsletterCountsSchema.nullable(),
  lastFlaggedAt: timeSchema.nullable(),
});

export const flagsSeenSchema = z.object({ upTo: givenTimeSchema });

/** What an editor's list shows of a topic's results. */
export const topicActivitySchema = z.object({ reactions: countSchema, hasNewFlags: z.boolean() });

export type Results = z.infer<typeof resultsSchema>;
export type OpinionResult = z.infer<typeof opinionResultSchema>;
export type NewsletterCounts = z.infer<typeof newsletterCountsSchema>;
export type TopicActivity = z.infer<typeof topicActivitySchema>;
