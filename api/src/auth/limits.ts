import { DAY_MS, MINUTE_MS, SECOND_MS } from '@opinion-spectrum/contract';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';

import { LIFETIME_MS } from '../lib/lifetimes';
import { tooManyRequests } from '../lib/refusal';
import type { Db } from '../storage/database/driver';
import { rateLimits } from '../storage/schema/accounts';
import type { Keys } from './keys';

type Allowance = { most: number; withinMs: number };
type Counter = { limiter: RateLimiterDrizzle; key: string };

const perQuarterHour = (most: number): Allowance => ({ most, withinMs: 15 * MINUTE_MS });

/** A whole office or mobile carrier may share one client address. */
const BY_CLIENT = perQuarterHour(100);

/** Enough for everyone who signs up there to prove their address, with a second code to spare. */
const CODES_BY_CLIENT = perQuarterHour(2 * BY_CLIENT.most);

const ACCOUNTS_WITHOUT_PROOF: Allowance = { most: 10, withinMs: LIFETIME_MS.newAccountCount };

const BY_EMAIL = {
  signUp: perQuarterHour(10),
  wrongPassword: perQuarterHour(10),
  newPassword: perQuarterHour(10),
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

export type Attempt = {
  action: keyof typeof BY_EMAIL;
  client: string;
  email: string;
  /** Counted as usual, but only the client address's limit can refuse it. */
  isOwed?: boolean;
};

const SENDS_MAIL: Attempt['action'][] = ['linkMail', 'codeMail'];

/** Where an address's mail arrives, whatever its `+tag`. Gmail also ignores dots, and has a second domain. */
export function mailboxOf(email: string): string {
  return email
    .replace(/\+[^@]*/, '')
    .replace(
      /^(.*)@(gmail|googlemail)\.com$/,
      (_, name: string) => `${name.replaceAll('.', '')}@gmail.com`,
    );
}

/** Counted in the database, so they hold across instances and restarts. */
export type Limits = {
  /** Counts the attempt, or throws a 429. That rolls `tx` back, so it uses up nobody's allowance. */
  spend: (tx: Db, attempt: Attempt) => Promise<void>;
  /** Counts a new password account. False once the client address has had its share of them. */
  countNewAccount: (tx: Db, client: string) => Promise<boolean>;
  /** Takes back an attempt that proved right. Counting first stops a burst of guesses. */
  refund: (db: Db, attempt: Attempt) => Promise<void>;
  /** Resets the account's count of attempts. */
  forgive: (db: Db, attempt: Omit<Attempt, 'client'>) => Promise<void>;
};

/** Null while the count is within its allowance. */
async function consume({ limiter, key }: Counter): Promise<RateLimiterRes | null> {
  try {
    await limiter.consume(key);
    return null;
  } catch (error) {
    if (error instanceof RateLimiterRes) return error;
    throw error;
  }
}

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
    counter(
      db,
      `${action} for ${SENDS_MAIL.includes(action) ? mailboxOf(email) : email}`,
      BY_EMAIL[action],
    );

  const clientCounter = (db: Db, { action, client }: Attempt): Counter =>
    counter(db, `${action} from ${client}`, action === 'codeMail' ? CODES_BY_CLIENT : BY_CLIENT);

  return {
    spend: async (tx, attempt) => {
      const byClient = await consume(clientCounter(tx, attempt));
      const byEmail = await consume(emailCounter(tx, attempt));
      const refused = byClient ?? (attempt.isOwed ? null : byEmail);
      if (refused) throw tooManyRequests(refused.msBeforeNext, WAY_OUT[attempt.action]);
    },
    countNewAccount: async (tx, client) =>
      !(await consume(counter(tx, `accounts from ${client}`, ACCOUNTS_WITHOUT_PROOF))),
    refund: async (db, attempt) => {
      for (const { limiter, key } of [clientCounter(db, attempt), emailCounter(db, attempt)])
        await limiter.reward(key);
    },
    forgive: async (db, attempt) => {
      const { limiter, key } = emailCounter(db, attempt);
      await limiter.delete(key);
    },
  };
}
