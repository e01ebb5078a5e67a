import type { Recap, Topic } from '@opinion-spectrum/contract';

import { supportOf } from './choice-counts';

/** A debate's result in one sentence. */
export function describeEnding(topic: Topic, recap: Recap): string {
  const quote = (opinionId: string | null): string | undefined => {
    const opinion = topic.opinions.find(({ id }) => id === opinionId);
    return opinion && `“${opinion.headline}”`;
  };
  const commonGround = quote(recap.commonGround);
  if (commonGround) return `Both sides supported ${commonGround}`;

  const shares = recap.opinions.flatMap(({ opinionId, tally }) =>
    tally.counts ? { opinionId, support: supportOf(tally.counts) } : [],
  );
  const [first, second] = shares.sort((a, b) => b.support - a.support);
  // A withheld tally might be the highest.
  if (!first || shares.length < recap.opinions.length)
    return 'Too few readers have reacted for a result.';
  if (first.support === second?.support) return 'No opinion came out ahead.';
  return `${first.support}% supported the leading opinion, ${quote(first.opinionId) ?? 'since replaced'}`;
}
