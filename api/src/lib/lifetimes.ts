import { DAY_MS, LINK_MINUTES, MINUTE_MS } from '@opinion-spectrum/contract';

export const LIFETIME_MS = {
  session: 90 * DAY_MS,
  link: LINK_MINUTES * MINUTE_MS,
  /** How long after signing in by link or code a reader may set a password. */
  passwordChance: LINK_MINUTES * MINUTE_MS,
  code: 60 * MINUTE_MS,
  newsletter: 7 * DAY_MS,
  reviewMail: DAY_MS,
  notice: 7 * DAY_MS,
  /** The count of accounts made from one client address. */
  newAccountCount: 30 * DAY_MS,
  savedMail: 7 * DAY_MS,
} as const;

export function endOf(what: keyof typeof LIFETIME_MS, start: Date): Date {
  return new Date(start.getTime() + LIFETIME_MS[what]);
}
