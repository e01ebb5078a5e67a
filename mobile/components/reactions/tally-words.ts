import {
  type Choice,
  CHOICE_LABELS,
  CHOICES,
  percentage,
  type Tally,
} from '@opinion-spectrum/contract';

export const TOO_FEW = 'Too few reactions yet';
export const WAITING = 'Waiting to send';

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function countLabel(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** A choice's percentage, or null while the server withholds the counts. */
export function shareOf({ counts, total }: Tally, choice: Choice): number | null {
  return counts && percentage(counts[choice], total);
}

/** What a breakdown shows, for a screen reader. */
export function describeTally(tally: Tally, own: Choice): string {
  const total = countLabel(tally.total, 'reaction');
  if (!tally.counts) return `You chose ${CHOICE_LABELS[own]}. ${total}. ${TOO_FEW}.`;
  const shares = CHOICES.map((choice) => `${CHOICE_LABELS[choice]} ${shareOf(tally, choice)}%`);
  return `You chose ${CHOICE_LABELS[own]}. ${total}: ${shares.join(', ')}.`;
}
