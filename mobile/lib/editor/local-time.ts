export type TimeRange = { from: string; to: string };

export const USUAL_HOUR = 7;

/** Counts calendar days, since a day on which the clocks change is not 24 hours long. */
function localTime(moment: Date, daysLater: number, hour = 0): Date {
  return new Date(moment.getFullYear(), moment.getMonth(), moment.getDate() + daysLater, hour);
}

/** The editor's own day around a moment, or one some days later. */
export function localDay(moment: Date, daysLater = 0): TimeRange {
  return {
    from: localTime(moment, daysLater).toISOString(),
    to: localTime(moment, daysLater + 1).toISOString(),
  };
}

/** Where a picker starts. */
export function tomorrowMorning(): Date {
  return localTime(new Date(), 1, USUAL_HOUR);
}

export function timeZoneName(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone.replaceAll('_', ' ');
}

/** Names the offset in force at that moment, which tells a repeated hour's two halves apart. */
export function dateTimeLabel(moment: string): string {
  return new Date(moment).toLocaleString(undefined, {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
