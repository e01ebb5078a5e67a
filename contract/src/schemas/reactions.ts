import * as z from 'zod';

import { CHOICES } from '../choices';
import {
  countSchema,
  givenTimeSchema,
  idSchema,
  nextCursorSchema,
  positionSchema,
  timeSchema,
} from './fields';

export const choiceSchema = z.enum(CHOICES, `Choose one of ${CHOICES.join(', ')}.`);

const choiceCountsSchema = z.record(choiceSchema, countSchema);

export const reactionRequestSchema = z.object({
  choice: choiceSchema,
  chosenAt: givenTimeSchema.nullish(),
});

export const serverTimeSchema = z.object({ now: timeSchema });

export const tallySchema = z
  .object({ opinionId: idSchema, counts: choiceCountsSchema.nullable(), total: countSchema })
  .meta({ id: 'Tally' });

/** A tally, with the asking reader's choice as it was counted. */
export const ownTallySchema = tallySchema.extend({ choice: choiceSchema });

export const reactionResultSchema = z.object({ choice: choiceSchema, tally: tallySchema });

export const ownReactionSchema = z.object({
  opinionId: idSchema,
  topicId: idSchema,
  position: positionSchema,
  choice: choiceSchema,
});

export const ownReactionPageSchema = z.object({
  reactions: z.array(ownReactionSchema),
  nextCursor: nextCursorSchema,
});

const campSchema = z.object({ readers: countSchema, supporters: countSchema });
const campsSchema = z.object({ left: campSchema, right: campSchema });

export const recapSchema = z.object({
  opinions: z.array(
    z.object({
      opinionId: idSchema,
      position: positionSchema,
      choice: choiceSchema,
      tally: tallySchema,
      camps: campsSchema.nullable(),
    }),
  ),
  commonGround: idSchema.nullable(),
});

export const rangeSchema = z.object({
  /** Debates with at least one reaction from this reader, and those with all four. */
  debatesStarted: countSchema,
  debatesCompleted: countSchema,
  /** The debates of the last nine weeks, each dated by the reader's earliest reaction, oldest first. */
  recent: z.array(z.object({ at: timeSchema, completed: z.boolean() })),
  /** Leaves out topics with named ends. */
  positions: z.array(z.object({ position: positionSchema, counts: choiceCountsSchema })),
  /** The latest time the reader supported arguments from both halves of one debate. */
  bothHalves: z.object({ topicId: idSchema, title: z.string(), at: timeSchema }).nullable(),
  /** The newest debates that the reader began, with the positions they have not reacted to. */
  skipped: z.array(
    z.object({
      topicId: idSchema,
      title: z.string(),
      leftLabel: z.string().nullable(),
      rightLabel: z.string().nullable(),
      positions: z.array(positionSchema),
    }),
  ),
});

export type ReactionRequest = z.infer<typeof reactionRequestSchema>;
export type Tally = z.infer<typeof tallySchema>;
export type OwnTally = z.infer<typeof ownTallySchema>;
export type ReactionResult = z.infer<typeof reactionResultSchema>;
export type OwnReaction = z.infer<typeof ownReactionSchema>;
export type OwnReactionPage = z.infer<typeof ownReactionPageSchema>;
export type Camps = z.infer<typeof campsSchema>;
export type Recap = z.infer<typeof recapSchema>;
export type ReaderRange = z.infer<typeof rangeSchema>;
