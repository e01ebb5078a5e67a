import { CHOICES } from '@opinion-spectrum/contract';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment } from './columns';
import { opinions, topics } from './topics';

export const choiceType = pgEnum('choice', CHOICES);

export const reactions = pgTable(
  'reactions',
  {
    opinionId: uuid('opinion_id')
      .notNull()
      .references(() => opinions.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    /** The opinion's topic, so that one index finds a reader's reactions to a debate. */
    topicId: uuid('topic_id').notNull(),
    choice: choiceType('choice').notNull(),
    chosenAt: moment('chosen_at').notNull(),
    createdAt: moment('created_at').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.opinionId, table.userId] }),
    index().on(table.userId, table.topicId),
  ],
);

export const tallies = pgTable(
  'tallies',
  {
    opinionId: uuid('opinion_id')
      .notNull()
      .references(() => opinions.id, { onDelete: 'cascade' }),
    choice: choiceType('choice').notNull(),
    count: integer('count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.opinionId, table.choice] })],
);

/** How many readers gave each combination of four reactions: at most 625 rows a topic, naming nobody. */
export const patterns = pgTable(
  'patterns',
  {
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    /** One digit per opinion, in the order of their ids, which a move along the spectrum leaves alone. */
    pattern: text('pattern').notNull(),
    readers: integer('readers').notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.pattern] })],
);

/** Readers with at least one reaction, and reactions made by an account under a day old. */
export type TurnoutMeasure = 'readers' | 'new_account_reactions';

export const turnout = pgTable(
  'turnout',
  {
    topicId: uuid('topic_id')
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
    measure: text('measure').$type<TurnoutMeasure>().notNull(),
    count: integer('count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.measure] })],
);

/** A row for each total in `MILESTONES` that an opinion has reached. */
export const milestones = pgTable(
  'milestones',
  {
    opinionId: uuid('opinion_id')
      .notNull()
      .references(() => opinions.id, { onDelete: 'cascade' }),
    total: integer('total').notNull(),
    reachedAt: moment('reached_at').notNull(),
    told: boolean('told').notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.opinionId, table.total] }), index().on(table.told)],
);
