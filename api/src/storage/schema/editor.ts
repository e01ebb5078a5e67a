import type { Comparison } from '@opinion-spectrum/contract';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { topics, topicStateType } from './topics';

// Editors' ids have no foreign key, which would lock a user after a topic. Users' rows are never removed.

/** The latest request for a second placement of a topic. Its status is `topics.review`. */
export const reviews = pgTable('reviews', {
  topicId: uuid('topic_id')
    .primaryKey()
    .references(() => topics.id, { onDelete: 'cascade' }),
  /** Keeps anyone from working out which opinion an argument's key stands for. */
  salt: uuid('salt').notNull().defaultRandom(),
  reviewerId: uuid('reviewer_id'),
  comparison: jsonb('comparison').$type<Comparison>(),
});

/** Colleagues who were sent a topic's sources before it was live, and so cannot place it blind. */
export const sourceViews = pgTable(
  'source_views',
  {
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    editorId: uuid('editor_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.editorId] })],
);

export const topicChanges = pgTable(
  'topic_changes',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    editorId: uuid('editor_id').notNull(),
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    at: moment('at').notNull(),
    fields: text('fields').array().notNull(),
    state: topicStateType('state'),
  },
  (table) => [index().on(table.topicId, table.id)],
);
