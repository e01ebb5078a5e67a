import type { Category } from '@opinion-spectrum/contract';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment } from './columns';

/** A row appears with a reader's first change. Their code, notices and newsletters refer to it. */
export const settings = pgTable('settings', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  notifyDaily: boolean('notify_daily').notNull().default(false),
  notifyMilestones: boolean('notify_milestones').notNull().default(false),
  newsletter: boolean('newsletter').notNull().default(false),
  newsletterConfirmedAt: moment('newsletter_confirmed_at'),
  pushToken: text('push_token'),
  /** The session that gave the push token. */
  pushSessionId: uuid('push_session_id'),
  categoriesFilter: text('categories_filter').array().$type<Category[]>().notNull().default([]),
});

export const newsletterCodes = pgTable('newsletter_codes', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => settings.userId, { onDelete: 'cascade' }),
  hash: text('hash').notNull(),
  wrongTries: integer('wrong_tries').notNull().default(0),
  expiresAt: moment('expires_at').notNull(),
});

/** Each reader's recent notices. Reading one leaves it there for their other devices. */
export const notices = pgTable(
  'notices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => settings.userId, { onDelete: 'cascade' }),
    topicId: uuid('topic_id').notNull(),
    /** The total that an opinion reached, or null for a new topic. */
    milestone: integer('milestone'),
    /** The opinion that reached the milestone. */
    opinionId: uuid('opinion_id'),
    /** The sessions that took this notice without a cursor. */
    collectedBy: uuid('collected_by').array().notNull().default([]),
    /** Rises in the order of commits, and no reader has two alike, so it can serve as a cursor. */
    createdAt: moment('created_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.createdAt)],
);

/** The topics that readers have been told about. */
export const announcements = pgTable('announcements', {
  topicId: uuid('topic_id').primaryKey(),
  /** Readers are told in the order of their ids, and this is where to go on. Null once all are. */
  nextUserId: uuid('next_user_id'),
  /** Null where nobody knows how many were sent. */
  newslettersSent: integer('newsletters_sent'),
  /** Those that expired unsent. */
  newslettersFailed: integer('newsletters_failed').notNull().default(0),
});
