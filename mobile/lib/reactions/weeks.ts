import type { ReaderRange } from '@opinion-spectrum/contract';

const WEEKS_SHOWN = 8;

export type Week = { start: string; debates: number; completed: number };

/** Midnight on Monday in the reader's zone, this many weeks back. */
export function weekStart(day: Date, weeksAgo = 0): Date {
  const sinceMonday = (day.getDay() + 6) % 7;
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() - sinceMonday - 7 * weeksAgo);
}

/** Counts debates by calendar week, ending with this one. */
export function weeksOf(debates: ReaderRange['recent'], today: Date): Week[] {
  return Array.from({ length: WEEKS_SHOWN }, (_, weeksAgo) => {
    const start = weekStart(today, weeksAgo).toISOString();
    const within = debates.filter(({ at }) => weekStart(new Date(at)).toISOString() === start);
    return {
      start,
      debates: within.length,
      completed: within.filter(({ completed }) => completed).length,
    };
  }).reverse();
}
