import { GB } from 'chrono-node/en';

const LONGEST_DATE = 80;

/** 04/05/2021 is in April or May, depending on who wrote it. With dots, the day comes first. */
const AMBIGUOUS = /(?<![\d/-])0?([1-9]|1[0-2])[/-](?!0?\1[/-])0?(?:[1-9]|1[0-2])[/-]\d/;

/** A month's name and a zone in digits, as RSS asks for. Chrono reads "10:00 -07:00" as a range. */
const EXACT = /[a-z]{3}\.? \d[\d ,:]*:\d\d ?(GMT|UTC?)?[+-]\d\d:?\d\d/i;

/** "Yesterday" is counted from here, and so falls outside the years that are accepted. */
const LONG_AGO = new Date('1900-01-01');

function looseDate(text: string): Date | null {
  const parts = GB.parse(text, { instant: LONG_AGO, timezone: 0 })[0]?.start;
  if (!parts?.isCertain('day') || !parts.isCertain('year') || AMBIGUOUS.test(text)) return null;
  const date = parts.date();
  if (!parts.isCertain('hour')) date.setUTCHours(0);
  return date;
}

/** An item's date, or null unless it is certain. A time without a zone is taken as UTC. */
export function dateOf(written = ''): Date | null {
  const text = written.slice(0, LONGEST_DATE);
  const date = EXACT.test(text) ? new Date(text) : looseDate(text);
  const year = date?.getUTCFullYear() ?? 0;
  return year >= 1970 && year <= 9999 ? date : null;
}
