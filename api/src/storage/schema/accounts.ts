import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';

// Better Auth reads and writes the first four tables, and expects these property names.

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Null once the account is deleted, so that the address can register again. */
  email: text('email').unique(),
  emailVerified: boolean('email_verified').notNull().default(false),
  /** Always empty. */
  name: text('name').notNull().default(''),
  deleted: boolean('deleted').notNull().default(false),
  createdAt: moment('created_at').notNull().defaultNow(),
  updatedAt: moment('updated_at').notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    /** Useless without the signature that only the client holds. */
    token: text('token').notNull().unique(),
    byLink: boolean('by_link').notNull().default(false),
    /** Always empty, as is `userAgent`: Better Auth never sees a request's headers. */
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
    expiresAt: moment('expires_at').notNull(),
    createdAt: moment('created_at').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const credentials = pgTable('credentials', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: uuid('user_id')
    .notNull()
    .unique()
    .references(() => users.id),
  accountId: text('account_id').notNull(),
  providerId: text('provider_id').notNull(),
  password: text('password').notNull(),
  createdAt: moment('created_at').notNull(),
  updatedAt: moment('updated_at').notNull(),
});

/** Unused sign-in links. */
export const verifications = pgTable(
  'verifications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Holds the hash of the link's token. */
    identifier: text('identifier').notNull(),
    /** JSON that names the address. */
    value: text('value').notNull(),
    expiresAt: moment('expires_at').notNull(),
    createdAt: moment('created_at').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [index().on(table.identifier)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: moment('expire'),
});
