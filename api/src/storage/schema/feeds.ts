import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment, tsvector } from './columns';

export const sources = pgTable('sources', {
  id: uuid('id').primaryKey().defaultRandom(),
  url: text('url').notNull().unique(),
  /** Where its redirects ended. */
  finalUrl: text('final_url'),
  title: text('title').notNull(),
  /** An editor's name for the publisher, since many feeds call themselves just "Opinion". */
  publication: text('publication'),
  itemCount: integer('item_count').notNull().default(0),
  etag: text('etag'),
  lastModified: text('last_modified'),
  /** Of the file as last read, for sites that never answer 304. */
  digest: text('digest'),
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
    /** Null unless the item names a publisher of its own. */
    publication: text('publication'),
    byline: text('byline'),
    excerpt: text('excerpt').notNull().default(''),
    /** The stemmed words of the headline and excerpt. */
    terms: tsvector('terms').notNull(),
    /** Of all that the feed says about it, so that an unchanged article is not written again. */
    digest: text('digest').notNull().default(''),
    publishedAt: moment('published_at'),
    firstListedAt: moment('first_listed_at').notNull(),
    /** Null while the feed still lists it. */
    lastListedAt: moment('last_listed_at'),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.identity] }),
    index('articles_by_identity').on(table.identity),
  ],
);
