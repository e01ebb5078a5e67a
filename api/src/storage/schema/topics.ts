import { CATEGORIES, type Picture, type Position, type Topic } from '@opinion-spectrum/contract';
import { REVIEW_STATUSES, TOPIC_STATES } from '@opinion-spectrum/contract/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment, tsvector } from './columns';

export const categoryType = pgEnum('category', CATEGORIES);
export const topicStateType = pgEnum('topic_state', TOPIC_STATES);
export const reviewStatusType = pgEnum('review_status', REVIEW_STATUSES);

/** The states that readers can see, as an SQL list. */
export const LIVE_STATES = "('published', 'archived')";

/** Readers see these topics and no others. */
export const IS_LIVE = sql.raw(`"topics"."state" in ${LIVE_STATES}`);

/** Only its author sees a draft that was never scheduled, live or sent for a second placement. */
export const IS_PRIVATE = sql`(not ("topics"."was_scheduled" or "topics"."was_live" or "topics"."review" is not null))`;

/** A live topic whose words search has yet to store. */
export const AWAITS_INDEXING = sql.raw(`state in ${LIVE_STATES} and indexed_revision <> revision`);

/** The editors' list has drafts first, and then goes by date. */
export const DRAFT_RANK = sql<number>`(("topics"."state" = 'draft' and not "topics"."was_live")::int)`;
export const LISTED_AT = sql`coalesce("topics"."publish_at", "topics"."created_at")`;

export const topics = pgTable(
  'topics',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
    state: topicStateType('state').notNull().default('draft'),
    wasScheduled: boolean('was_scheduled').notNull().default(false),
    wasLive: boolean('was_live').notNull().default(false),
    revision: integer('revision').notNull().default(1),
    title: text('title').notNull(),
    category: categoryType('category'),
    summary: text('summary').notNull(),
    picture: jsonb('picture').$type<Picture>(),
    leftLabel: text('left_label'),
    rightLabel: text('right_label'),
    review: reviewStatusType('review'),
    corrections: jsonb('corrections').$type<Topic['corrections']>().notNull().default([]),
    publishAt: moment('publish_at'),
    /** Set from a withdrawal until the topic is live again. */
    withdrawnAt: moment('withdrawn_at'),
    createdAt: moment('created_at').notNull(),
    updatedAt: moment('updated_at').notNull(),
    searchWords: tsvector('search_words'),
    /** The revision that `searchWords` was made from. */
    indexedRevision: integer('indexed_revision').notNull().default(0),
  },
  (table) => [
    index().on(table.publishAt, table.id),
    index().on(table.category, table.publishAt, table.id),
    index().on(table.state, table.publishAt),
    index('topics_picture_index').on(sql`(picture ->> 'fileId')`),
    index().on(table.authorId, table.createdAt, table.id),
    index('topics_editor_list_index').on(DRAFT_RANK, LISTED_AT, table.id),
    index()
      .on(table.withdrawnAt)
      .where(sql`withdrawn_at is not null`),
    index()
      .on(table.review)
      .where(sql`review = 'waiting'`),
    index().on(table.id).where(AWAITS_INDEXING),
    // With fastupdate, each search would scan every word added since the last vacuum.
    index().using('gin', table.searchWords).with({ fastupdate: false }),
  ],
);

/** The words of published topics, by the patterns that find them despite one wrong letter. */
export const spellings = pgTable(
  'spellings',
  { word: text('word').primaryKey(), patterns: text('patterns').array().notNull() },
  (table) => [index().using('gin', table.patterns).with({ fastupdate: false })],
);

export const facts = pgTable(
  'facts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    order: smallint('order').notNull(),
    text: text('text').notNull(),
    sourceUrl: text('source_url'),
  },
  (table) => [index().on(table.topicId)],
);

export const opinions = pgTable(
  'opinions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    slot: smallint('slot').notNull(),
    position: smallint('position').$type<Position>(),
    url: text('url').notNull(),
    headline: text('headline').notNull(),
    publication: text('publication').notNull(),
    byline: text('byline'),
    paywalled: boolean('paywalled').notNull(),
    bullets: text('bullets').array().notNull(),
  },
  (table) => [index().on(table.topicId)],
);
