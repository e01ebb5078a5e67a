import { CHOICES, POSITIONS } from '@opinion-spectrum/contract';
import { campsFor, commonGroundAmong } from '@opinion-spectrum/contract/rules';
import { expect, test } from 'vitest';

import { samples } from './sample-drafts';
import { sampleReactions } from './sample-reactions';

const everyVisitor = CHOICES.flatMap((a) =>
  CHOICES.flatMap((b) => CHOICES.flatMap((c) => CHOICES.map((d) => [a, b, c, d]))),
);

test.each(samples())('$slug keeps its common ground whatever a visitor chooses', (sample) => {
  const seeded = sampleReactions(sample);
  const outcomes = everyVisitor.map((visitor) => {
    const crowd = [...seeded, visitor].map((choices) => ({ choices, readers: 1 }));
    return commonGroundAmong(
      POSITIONS.map((position, index) => ({
        opinionId: String(position),
        camps: campsFor(crowd, index),
      })),
    );
  });
  expect(new Set(outcomes)).toEqual(new Set([sample.commonGround?.toString() ?? null]));
});
