import {
  type Choice,
  CHOICE_SCORES,
  type ChoiceCounts,
  CHOICES,
  percentage,
} from '@opinion-spectrum/contract';

const SUPPORTIVE = CHOICES.filter((choice) => CHOICE_SCORES[choice] > 0);

export function countOf(counts: ChoiceCounts, choices: readonly Choice[] = CHOICES): number {
  return choices.reduce((sum, choice) => sum + counts[choice], 0);
}

/** The percentage who support an opinion, strongly or in part. */
export function supportOf(counts: ChoiceCounts): number {
  return percentage(countOf(counts, SUPPORTIVE), countOf(counts));
}
