export const CHOICES = [
  'strong_support',
  'support_some',
  'not_full_picture',
  'disagree',
  'strong_oppose',
] as const;

export type Choice = (typeof CHOICES)[number];

export type ChoiceCounts = Record<Choice, number>;

export const CHOICE_LABELS: Record<Choice, string> = {
  strong_support: 'Strongly support',
  support_some: 'Support some of it',
  not_full_picture: "Doesn't paint the full picture",
  disagree: 'Disagree',
  strong_oppose: 'Strongly oppose',
};

export const CHOICE_SCORES: Record<Choice, number> = {
  strong_support: 2,
  support_some: 1,
  not_full_picture: 0,
  disagree: -1,
  strong_oppose: -2,
};

/** Below this total a breakdown would say little, and could give away one reader's choice. */
export const FEWEST_REACTIONS_SHOWN = 5;

export const MILESTONES = [5, 25, 100, 1000] as const;

/** Each share is rounded alone, so a breakdown need not sum to 100. */
export function percentage(count: number, total: number): number {
  // Multiplying first keeps exact halves exact: 29 / 200 * 100 is 14.4999… in floating point.
  return total === 0 ? 0 : Math.round((count * 100) / total);
}
