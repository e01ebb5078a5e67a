import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';
import { settings } from './settings';

export const mailKindType = pgEnum('mail_kind', ['link', 'code', 'newsletter', 'review']);

/** Mail that no relay has accepted yet. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    kind: mailKindType('kind').notNull(),
    recipient: text('recipient').notNull(),
    /** The encrypted link or code, the id of a newsletter's topic, or a review's topic as JSON. */
    content: text('content').notNull(),
    /** Null for a link or a review, which may go to an address with no account. */
    userId: uuid('user_id').references(() => settings.userId, { onDelete: 'cascade' }),
    attempts: integer('attempts').notNull().default(0),
    /** The relay has refused it with a 5xx. */
    rejected: boolean('rejected').notNull().default(false),
    /** How many times in a row the relay has said that there is no such mailbox. */
    bounces: integer('bounces').notNull().default(0),
    /** Why the latest try failed, without addresses. */
    failure: text('failure'),
    failedAt: moment('failed_at'),
    /** When to try next. While a sender holds the message, the end of its lease. Null while paused. */
    dueAt: moment('due_at'),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.kind, table.dueAt), index().on(table.userId)],
);
