import { FLAG_REASONS } from '@opinion-spectrum/contract';
import { index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment } from './columns';
import { opinions, topics } from './topics';

export const flagReasonType = pgEnum('flag_reason', FLAG_REASONS);

export const flags = pgTable(
  'flags',
  {
    opinionId: uuid('opinion_id')
      .notNull()
      .references(() => opinions.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    reason: flagReasonType('reason').notNull(),
  },
  (table) => [primaryKey({ columns: [table.opinionId, table.userId] }), index().on(table.userId)],
);

/** Changed with `flags`, under the topic's row lock. */
export const flagCounts = pgTable(
  'flag_counts',
  {
    opinionId: uuid('opinion_id')
      .notNull()
      .references(() => opinions.id, { onDelete: 'cascade' }),
    reason: flagReasonType('reason').notNull(),
    count: integer('count').notNull(),
    lastFlaggedAt: moment('last_flagged_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.opinionId, table.reason] })],
);

/** The time of the newest flag that each editor has seen on a topic. */
export const flagsSeen = pgTable(
  'flags_seen',
  {
    editorId: uuid('editor_id')
      .notNull()
      .references(() => users.id),
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    upTo: moment('up_to').notNull(),
  },
  (table) => [primaryKey({ columns: [table.editorId, table.topicId] })],
);
