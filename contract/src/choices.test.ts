import fc from 'fast-check';
import { expect, test } from 'vitest';

import { percentage } from './choices';

test.each([
  [0, 0, 0],
  [0, 5, 0],
  [5, 5, 100],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [29, 200, 15],
  [1, 201, 0],
])('%i of %i is %i%', (count, total, share) => {
  expect(percentage(count, total)).toBe(share);
});

test('a percentage is the exact share, rounded half up', () => {
  const property = fc.property(fc.nat(100_000), fc.nat(100_000), (count, others) => {
    fc.pre(count + others > 0);
    const total = BigInt(count + others);
    const exact = (BigInt(count) * 200n + total) / (2n * total);
    expect(percentage(count, count + others)).toBe(Number(exact));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
