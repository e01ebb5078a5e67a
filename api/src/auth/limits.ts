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

/** What a refused person can do instead of waiting. */
const WAY_OUT: Partial<Record<Attempt['action'], string>> = {
  signUp: 'An email link still works, and creates the account too.',
  wrongPassword: 'An email link still works.',
  wrongCode: 'An email link still works.',
  linkMail: 'If an email has reached you, its link still works.',
};

export type Attempt = { action: keyof typeof BY_EMAIL; client: string; email: string };

/** Counted in the database, so they hold across instances and restarts. */
export type Limits = {
  /** Counts the attempt, or refuses it with a 429. */
  spend: (db: Db, attempt: Attempt) => Promise<void>;
  /** Takes back an attempt that proved right. Counting first stops a burst of guesses. */
  refund: (db: Db, attempt: Attempt) => Promise<void>;
  /** Resets the account's count of attempts. */
  forgive: (db: Db, attempt: Omit<Attempt, 'client'>) => Promise<void>;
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

  const emailCounter = (db: Db, { action, email }: Omit<Attempt, 'client'>): Counter =>
    counter(db, `${action} for ${email}`, BY_EMAIL[action]);

  const countersOf = (db: Db, attempt: Attempt): Counter[] => [
    counter(db, `${attempt.action} from ${attempt.client}`, BY_CLIENT),
    emailCounter(db, attempt),
  ];

  return {
    spend: async (db, attempt) => {
      try {
        for (const { limiter, key } of countersOf(db, attempt)) await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw tooManyRequests(error.msBeforeNext, WAY_OUT[attempt.action]);
      }
    },
    refund: async (db, attempt) => {
      for (const { limiter, key } of countersOf(db, attempt)) await limiter.reward(key);
    },
    forgive: async (db, attempt) => {
      const { limiter, key } = emailCounter(db, attempt);
      await limiter.delete(key);
    },
  };
}
