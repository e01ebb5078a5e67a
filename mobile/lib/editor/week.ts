import type { Calendar } from '@opinion-spectrum/contract';

import { localDay, type TimeRange, USUAL_HOUR } from './local-time';

type Topics = Calendar['topics'];

/** `startAt` is when a new topic for that day would go out. */
export type WeekDay = { startAt: Date; topic: Topics[number] | undefined };

const WEEK_DAYS = 7;
const PAST_DAYS = 14;

/** The coming week, and enough days before it to tell the newsroom's usual time. */
export function weekSpan(now: Date): TimeRange {
  return { from: localDay(now, -PAST_DAYS).from, to: localDay(now, WEEK_DAYS).from };
}

/** The median time of day, in minutes from midnight. */
function usualMinute(topics: Topics): number {
  const minutes = topics
    .map(({ publishAt }) => new Date(publishAt))
    .map((moment) => moment.getHours() * 60 + moment.getMinutes())
    .sort((a, b) => a - b);
  return minutes[Math.floor((minutes.length - 1) / 2)] ?? USUAL_HOUR * 60;
}

/** The next full hour, or in the day's last hour its last minute. */
function laterToday(now: Date): Date {
  const later = new Date(now);
  later.setMinutes(now.getHours() < 23 ? 60 : 59, 0, 0);
  return later;
}

/** Seven days from today, given the topics of `weekSpan`. */
export function weekDays(now: Date, topics: Topics): WeekDay[] {
  const minute = usualMinute(topics);
  return Array.from({ length: WEEK_DAYS }, (_, daysLater) => {
    const { from, to } = localDay(now, daysLater);
    const usual = new Date(from);
    usual.setHours(0, minute);
    return {
      startAt: usual > now ? usual : laterToday(now),
      topic: topics.find(({ publishAt }) => publishAt >= from && publishAt < to),
    };
  });
}
