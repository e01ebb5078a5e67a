import { GB } from 'chrono-node/en';

const LONGEST_DATE = 80;

/** 04/05/2021 is in April or May, depending on who wrote it. With dots, the day comes first. */
const AMBIGUOUS = /(?<![\d/-])0?([1-9]|1[0-2])[/-](?!0?\1[/-])0?(?:[1-9]|1[0-2])[/-]\d/;

/** An item's date, or null unless it is certain. A time without a zone is taken as UTC. */
export function dateOf(written = ''): Date | null {
  const text = written.slice(0, LONGEST_DATE);
  if (AMBIGUOUS.test(text)) return null;
  const parts = GB.parse(text, { timezone: 0 })[0]?.start;
  if (!parts?.isCertain('day') || !parts.isCertain('year')) return null;
  const date = parts.date();
  if (!parts.isCertain('hour')) date.setUTCHours(0);
  const year = date.getUTCFullYear();
  return year >= 1970 && year <= 9999 ? date : null;
}
