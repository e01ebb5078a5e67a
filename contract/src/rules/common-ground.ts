import { type Choice, CHOICE_SCORES } from '../choices';
import type { Camps } from '../schemas';

/** How many readers gave these four reactions, listed from position 1 to 4. */
export type Crowd = { choices: Choice[]; readers: number }[];

const FEWEST_READERS_IN_A_CAMP = 5;

/** Of the two opinions from this index on, or of one if the other is left out. */
function meanOfPair(choices: Choice[], first: number, leftOut: number): number {
  const score = (index: number): number => CHOICE_SCORES[choices[index] as Choice];
  if (leftOut === first) return score(first + 1);
  if (leftOut === first + 1) return score(first);
  return (score(first) + score(first + 1)) / 2;
}

/** Judged by the other three opinions, or supporting one would put a reader in its camp. */
function campOf(choices: Choice[], leftOut: number): keyof Camps | null {
  const lean = meanOfPair(choices, 2, leftOut) - meanOfPair(choices, 0, leftOut);
  if (lean === 0) return null;
  return lean > 0 ? 'right' : 'left';
}

/** Who on each side supported the opinion at this index. Null while either side is too small to report. */
export function campsFor(crowd: Crowd, index: number): Camps | null {
  const camps = { left: { readers: 0, supporters: 0 }, right: { readers: 0, supporters: 0 } };
  for (const { choices, readers } of crowd) {
    const side = campOf(choices, index);
    const choice = choices[index];
    if (!side || !choice) continue;
    camps[side].readers += readers;
    if (CHOICE_SCORES[choice] > 0) camps[side].supporters += readers;
  }
  return Math.min(camps.left.readers, camps.right.readers) >= FEWEST_READERS_IN_A_CAMP
    ? camps
    : null;
}

/** Zero unless more than half of each camp are supporters. */
function consensus(camps: Camps | null): number {
  if (!camps) return 0;
  const { left, right } = camps;
  if ([left, right].some(({ readers, supporters }) => supporters * 2 <= readers)) return 0;
  return (
    ((left.supporters + 1) * (right.supporters + 1)) / ((left.readers + 2) * (right.readers + 2))
  );
}

/** The opinion that both sides support most. A tie goes by id, which favours neither side. */
export function commonGroundAmong(
  opinions: { opinionId: string; camps: Camps | null }[],
): string | null {
  const [best] = opinions
    .filter(({ camps }) => consensus(camps) > 0)
    .sort(
      (a, b) => consensus(b.camps) - consensus(a.camps) || a.opinionId.localeCompare(b.opinionId),
    );
  return best?.opinionId ?? null;
}
