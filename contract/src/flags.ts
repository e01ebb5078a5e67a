import { endLabels, type Ends } from './positions';

export const FLAG_REASONS = [
  'unfair_summary',
  'further_left',
  'further_right',
  'wrong_fact',
  'dead_link',
] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];

export type FlagCounts = Record<FlagReason, number>;

export function flagLabels(ends: Ends): Record<FlagReason, string> {
  const belongs = (side: 'left' | 'right'): string =>
    ends.leftLabel && ends.rightLabel
      ? `Belongs nearer “${endLabels(ends)[side]}”`
      : `Belongs further ${side}`;
  return {
    unfair_summary: 'Unfair summary',
    further_left: belongs('left'),
    further_right: belongs('right'),
    wrong_fact: 'Wrong fact',
    dead_link: 'Dead link',
  };
}
