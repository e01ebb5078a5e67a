import * as z from 'zod';

import { DAY_MS } from '../durations';
import { DRAFT_LIMITS, LONGEST } from '../limits';
import { TIDY_FIELD } from '../text/tidy-fields';
import {
  categorySchema,
  countSchema,
  cursorQuerySchema,
  givenTimeSchema,
  idSchema,
  linkSchema,
  nextCursorSchema,
  positionSchema,
  timeSchema,
  tidyText,
} from './fields';
import { topicActivitySchema } from './results';
import { type Opinion, opinionSchema, topicSchema } from './topics';

type OrElse<Schema extends z.ZodType, Fallback> = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<Schema>>,
  z.ZodTransform<z.output<Schema> | Fallback, z.output<Schema> | null | undefined>
>;

/** A draft may leave anything out, and null means the same as absent. */
function orElse<Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
): OrElse<Schema, Fallback> {
  return schema.nullish().transform((value) => value || fallback);
}

function listOf<Item extends z.ZodType>(
  item: Item,
  most: number,
): OrElse<z.ZodArray<Item>, never[]> {
  const list = z.array(item, 'Send a list here.');
  return orElse(list.max(most, `A draft holds at most ${most} of these.`), [] as never[]);
}

const draftPictureSchema = z.object({
  fileId: idSchema,
  alt: orElse(tidyText(LONGEST.pictureAlt), ''),
  credit: orElse(tidyText(LONGEST.pictureCredit), ''),
});

const draftFactSchema = z.object({
  text: orElse(tidyText(LONGEST.fact, TIDY_FIELD.text), ''),
  sourceUrl: orElse(linkSchema, null),
});

const draftOpinionSchema = z.object({
  id: orElse(idSchema, null),
  position: orElse(positionSchema, null),
  url: orElse(linkSchema, ''),
  headline: orElse(tidyText(LONGEST.headline), ''),
  publication: orElse(tidyText(LONGEST.publication), ''),
  byline: orElse(tidyText(LONGEST.byline), null),
  paywalled: orElse(z.boolean(), false),
  bullets: listOf(tidyText(LONGEST.bullet, TIDY_FIELD.bullets), DRAFT_LIMITS.bullets),
} satisfies Record<keyof Opinion, z.ZodType>);

/** Shape and lengths only. `publishingProblems` holds the rules for going live. */
export const draftSchema = z.object({
  title: orElse(tidyText(LONGEST.title), ''),
  category: orElse(categorySchema, null),
  summary: orElse(tidyText(LONGEST.summary, TIDY_FIELD.summary), ''),
  /** Null removes the picture. An edit that leaves it out keeps it. */
  picture: draftPictureSchema.nullish(),
  publishAt: orElse(givenTimeSchema, null),
  leftLabel: orElse(tidyText(LONGEST.endLabel), null),
  rightLabel: orElse(tidyText(LONGEST.endLabel), null),
  correction: orElse(tidyText(LONGEST.correction, TIDY_FIELD.correction), null),
  facts: listOf(draftFactSchema, DRAFT_LIMITS.facts),
  opinions: listOf(draftOpinionSchema, DRAFT_LIMITS.opinions),
});

export const newDraftSchema = draftSchema.extend({ id: orElse(idSchema, null) });

/** Whether a changed link is the same article, which keeps its id and reactions, or a new one. */
const reactionsChoiceSchema = z.enum(['keep', 'discard']);

/** How a second placement stands. It has lapsed once an article, bullet or position has changed since. */
export const REVIEW_STATUSES = ['waiting', 'agreed', 'differed', 'settled', 'lapsed'] as const;
const reviewStatusSchema = z.enum(REVIEW_STATUSES).nullable();

export const draftEditSchema = draftSchema.extend({
  revision: z.int32('Send the revision that this edit is based on.'),
  /** What else the edit is based on, since these can change without the revision. */
  expected: z
    .object({
      state: topicSchema.shape.state,
      publishAt: timeSchema.nullable(),
      review: reviewStatusSchema.optional(),
    })
    .nullish(),
  opinions: listOf(
    draftOpinionSchema.extend({ reactions: reactionsChoiceSchema.nullish() }),
    DRAFT_LIMITS.opinions,
  ),
  /** For opinions that give no answer of their own, and those that the edit drops. */
  reactions: reactionsChoiceSchema.nullish(),
});

/** An edit that is stored together with a change of state or date, or not at all. */
const withEditSchema = z.object({ edit: draftEditSchema.nullish() });

export const publishRequestSchema = withEditSchema.extend({
  publishAt: orElse(givenTimeSchema, null),
});
export const scheduleRequestSchema = withEditSchema.extend({ publishAt: givenTimeSchema });

/** A topic as editors get it: possibly incomplete, with its opinions in slot order. */
export const editorTopicSchema = topicSchema
  .extend({
    category: categorySchema.nullable(),
    publishAt: timeSchema.nullable(),
    opinions: z.array(opinionSchema.extend({ position: positionSchema.nullable() })),
    revision: countSchema,
    /** A draft with this set is a withdrawn topic. */
    wasLive: z.boolean(),
    review: reviewStatusSchema,
  })
  .meta({ id: 'EditorTopic' });

export const editorTopicsQuerySchema = cursorQuerySchema.extend({
  team: z.stringbool().optional(),
});

export const editorTopicPageSchema = z.object({
  topics: z.array(
    editorTopicSchema.extend({
      activity: topicActivitySchema,
      /** The author's address, or null once their account is deleted. */
      author: z.string().nullable(),
    }),
  ),
  nextCursor: nextCursorSchema,
});

const MOST_CALENDAR_DAYS = 366;

/** From inclusive, to exclusive: the editor's device knows where its own days begin. */
export const calendarQuerySchema = z.object({ from: givenTimeSchema, to: givenTimeSchema }).refine(
  ({ from, to }) => {
    const days = (Date.parse(to) - Date.parse(from)) / DAY_MS;
    return days >= 0 && days <= MOST_CALENDAR_DAYS;
  },
  { path: ['to'], error: `Choose an end within ${MOST_CALENDAR_DAYS} days after the start.` },
);

/** The team's scheduled and live topics within a span of time. */
export const calendarSchema = z.object({
  topics: z.array(topicSchema.pick({ id: true, title: true, publishAt: true })),
});

export type Draft = z.input<typeof draftSchema>;
export type CleanDraft = z.output<typeof draftSchema>;
export type DraftEdit = z.input<typeof draftEditSchema>;
export type CleanDraftEdit = z.output<typeof draftEditSchema>;
export type ReactionsChoice = z.infer<typeof reactionsChoiceSchema>;
export type EditorTopic = z.infer<typeof editorTopicSchema>;
export type EditorTopicPage = z.infer<typeof editorTopicPageSchema>;
export type ListedTopic = EditorTopicPage['topics'][number];
export type Calendar = z.infer<typeof calendarSchema>;
