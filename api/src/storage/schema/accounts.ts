import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').unique(),
  deleted: boolean('deleted').notNull().default(false),
  createdAt: moment('created_at').notNull().defaultNow(),
});
