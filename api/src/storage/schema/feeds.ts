import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';

export const sources = pgTable('sources', {
  id: uuid('id').primaryKey().defaultRandom(),
  url: text('url').notNull().unique(),
  title: text('title').notNull(),
  /** The starter list's name for the publisher, since many feeds call themselves just "Opinion". */
  publication: text('publication'),
  itemCount: integer('item_count').notNull().default(0),
  etag: text('etag'),
  lastModified: text('last_modified'),
  lastError: text('last_error'),
  /** The latest attempt, and the latest that succeeded. */
  checkedAt: moment('checked_at'),
  readAt: moment('read_at'),
  dueAt: moment('due_at').notNull(),
});

export const articles = pgTable(
  'articles',
  {
    sourceId: uuid('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    /** Equal for one article in any feed, however its link is spelled. */
    identity: text('identity').notNull(),
    url: text('url').notNull(),
    headline: text('headline').notNull(),
    publication: text('publication').notNull(),
    byline: text('byline'),
    /** The stemmed words of the headline and snippet. */
    terms: text('terms').array().notNull(),
    publishedAt: moment('published_at'),
    firstListedAt: moment('first_listed_at').notNull(),
    lastListedAt: moment('last_listed_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.identity] })],
);
