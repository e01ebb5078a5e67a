import { DAY_MS, MINUTE_MS, SECOND_MS } from '@opinion-spectrum/contract';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';

import { tooManyRequests } from '../lib/refusal';
import type { Db } from '../storage/database/driver';
import { rateLimits } from '../storage/schema/accounts';
import type { Keys } from './keys';

type Allowance = { most: number; withinMs: number };
type Counter = { limiter: RateLimiterDrizzle; key: string };

const perQuarterHour = (most: number): Allowance => ({ most, withinMs: 15 * MINUTE_MS });

/** A whole office or mobile carrier may share one client address. */
const BY_CLIENT = perQuarterHour(100);

const BY_EMAIL = {
  signUp: perQuarterHour(10),
  wrongPassword: perQuarterHour(10),
  newPassword: perQuarterHour(10),
  // No longer than a link lasts, so whoever uses up this limit leaves its owner a working link.
  linkMail: perQuarterHour(5),
  codeMail: perQuarterHour(5),
  wrongCode: { most: 20, withinMs: DAY_MS },
} satisfies Record<string, Allowance>;

export type Attempt = { action: keyof typeof BY_EMAIL; client: string; email: string };

/** Counted in the database, so they hold across instances and restarts. */
export type Limits = {
  /** Counts the attempt, or refuses it with a 429. */
  spend: (db: Db, attempt: Attempt) => Promise<void>;
  /** Takes back an attempt that proved right. Counting first stops a burst of guesses. */
  refund: (db: Db, attempt: Attempt) => Promise<void>;
  /** Lets the account start again. */
  forgive: (db: Db, attempt: Attempt) => Promise<void>;
};

export function createLimits(keys: Keys): Limits {
  function counter(db: Db, name: string, { most, withinMs }: Allowance): Counter {
    const limiter = new RateLimiterDrizzle({
      storeClient: db,
      schema: rateLimits,
      points: most,
      duration: withinMs / SECOND_MS,
      clearExpiredByTimeout: false,
    });
    return { limiter, key: keys.hash('limit', name) };
  }

  const countersOf = (db: Db, { action, client, email }: Attempt): [Counter, Counter] => [
    counter(db, `${action} from ${client}`, BY_CLIENT),
    counter(db, `${action} for ${email}`, BY_EMAIL[action]),
  ];

  return {
    spend: async (db, attempt) => {
      try {
        for (const { limiter, key } of countersOf(db, attempt)) await limiter.consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes ? tooManyRequests(error.msBeforeNext) : error;
      }
    },
    refund: async (db, attempt) => {
      for (const { limiter, key } of countersOf(db, attempt)) await limiter.reward(key);
    },
    forgive: async (db, attempt) => {
      const [, { limiter, key }] = countersOf(db, attempt);
      await limiter.delete(key);
    },
  };
}
