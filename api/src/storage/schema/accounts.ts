import type { LinkPurpose } from '@opinion-spectrum/contract';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from './columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Null once the account is deleted, so that the address can register again. */
  email: text('email').unique(),
  emailVerified: boolean('email_verified').notNull().default(false),
  /** It may not react or flag until its address is proven. */
  needsProof: boolean('needs_proof').notNull().default(false),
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
    tokenHash: text('token_hash').notNull().unique(),
    /** Begun by an email link or its code, and not by a password. */
    byLink: boolean('by_link').notNull().default(false),
    expiresAt: moment('expires_at').notNull(),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Token hashes with no user, so that a device can tell a deleted account from a sign-out. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text('token_hash').primaryKey(),
  expiresAt: moment('expires_at').notNull(),
});

export const credentials = pgTable('credentials', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  passwordHash: text('password').notNull(),
});

/** Unused sign-in links. */
export const verifications = pgTable(
  'verifications',
  {
    tokenHash: text('token_hash').primaryKey(),
    email: text('email').notNull(),
    purpose: text('purpose').$type<LinkPurpose>().notNull().default('sign_in'),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.email)],
);

/** The code that was mailed beside an address's newest link. */
export const signInCodes = pgTable('sign_in_codes', {
  linkHash: text('link_hash')
    .primaryKey()
    .references(() => verifications.tokenHash, { onDelete: 'cascade' }),
  hash: text('hash').notNull(),
  wrongTries: integer('wrong_tries').notNull().default(0),
});

/** The code that a signed-in reader asked for, to prove their address. */
export const addressCodes = pgTable('address_codes', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  hash: text('hash').notNull(),
  wrongTries: integer('wrong_tries').notNull().default(0),
  expiresAt: moment('expires_at').notNull(),
});

/** Wrong codes since an address last used a link. Deleting the account must not reset the count. */
export const wrongCodes = pgTable('wrong_codes', {
  addressHash: text('address_hash').primaryKey(),
  count: integer('count').notNull(),
});

/** One row, which tells whether a secret is the one that this data was signed with. */
export const secretFingerprint = pgTable('secret_fingerprint', {
  fingerprint: text('fingerprint').primaryKey(),
});

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: moment('expire'),
});
