import { DAY_MS } from '@opinion-spectrum/contract';

/** Counts calendar days in the reader's zone, so a clock change cannot make one shorter. */
function dayNumber(time: Date): number {
  return Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()) / DAY_MS;
}

export function daysSince(time: string, now = new Date()): number {
  return dayNumber(now) - dayNumber(new Date(time));
}

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));

export function monthLabel(date: Date): string {
  return `${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

export function shortMonthLabel(date: Date): string {
  return `${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** The first moment of the month that is `offset` months after this date's, in the reader's zone. */
export function monthStart(date: Date, offset: number): Date {
  return new Date(date.getFullYear(), date.getMonth() + offset);
}

/** "Jan 4", with the year unless it is this one. */
export function dateLabel(time: string, now = new Date()): string {
  const date = new Date(time);
  const day = `${MONTHS[date.getMonth()]} ${date.getDate()}`;
  return date.getFullYear() === now.getFullYear() ? day : `${day}, ${date.getFullYear()}`;
}

/** "Today", "Yesterday" or the date, in the reader's zone. */
export function dayLabel(time: string, now = new Date()): string {
  return ['Today', 'Yesterday'][daysSince(time, now)] ?? dateLabel(time, now);
}
