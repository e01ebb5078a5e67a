import fc from 'fast-check';
import { expect, test } from 'vitest';

import { POSITIONS } from '../positions';
import { draftSchema } from '../schemas';
import { publishingProblems } from './publishing';

const facts = (length: number) => Array.from({ length }, () => ({ text: 'A fact.' }));

const opinionsAt = (positions: readonly (number | null)[]) =>
  positions.map((position, slot) => ({
    position,
    url: `https://example.org/${slot}`,
    headline: 'A headline',
    publication: 'A publication',
    bullets: ['One.', 'Two.', 'Three.'],
  }));

function inLastSlot(changes: object) {
  const opinions = opinionsAt(POSITIONS);
  return { opinions: opinions.with(3, { ...opinions[3], ...changes }) };
}

function blockedAt(changes: object) {
  const draft = draftSchema.parse({
    title: 'A title',
    category: 'Sports',
    summary: 'A summary.',
    facts: facts(3),
    opinions: opinionsAt(POSITIONS),
    ...changes,
  });
  return Object.keys(publishingProblems(draft) ?? {});
}

test.each([
  ['three facts', {}],
  ['eight facts', { facts: facts(8) }],
  ['both ends named', { leftLabel: 'Keep', rightLabel: 'Drop' }],
  ['one publication twice', inLastSlot({ publication: 'A publication' })],
])('a draft with %s may go out', (_name, changes) => {
  expect(blockedAt(changes)).toEqual([]);
});

test.each([
  ['title', { title: ' \n' }],
  ['category', { category: null }],
  ['summary', { summary: '' }],
  ['rightLabel', { leftLabel: 'Keep' }],
  ['leftLabel', { rightLabel: 'Drop' }],
  ['facts', { facts: facts(2) }],
  ['facts', { facts: facts(9) }],
  ['facts.3.text', { facts: [...facts(3), { text: ' ' }] }],
  ['facts.2.sourceUrl', { facts: [...facts(2), { text: 'A.', sourceUrl: 'http://example.org' }] }],
  ['opinions', { opinions: opinionsAt([1, 2, 3]) }],
  ['opinions.3.position', inLastSlot({ position: null })],
  ['opinions.3.position', inLastSlot({ position: 2 })],
  ['opinions.3.url', inLastSlot({ url: 'javascript:alert(1)' })],
  ['opinions.3.url', inLastSlot({ url: 'HTTPS://example.org/0/' })],
  ['opinions.3.headline', inLastSlot({ headline: '' })],
  ['opinions.3.publication', inLastSlot({ publication: null })],
  ['opinions.3.bullets', inLastSlot({ bullets: ['One.', 'Two.'] })],
  ['opinions.3.bullets', inLastSlot({ bullets: ['One.', 'Two.', 'Three.', 'Four.'] })],
  ['opinions.3.bullets.1', inLastSlot({ bullets: ['One.', '  ', 'Three.'] })],
])('a fault at %s blocks publishing, and is the only one named', (path, changes) => {
  expect(blockedAt(changes)).toEqual([path]);
});

test('positions pass exactly when each of the four is used once', () => {
  const positions = fc.array(fc.constantFrom(...POSITIONS), { minLength: 3, maxLength: 5 });
  const property = fc.property(positions, (chosen) => {
    const passes = blockedAt({ opinions: opinionsAt(chosen) }).length === 0;
    expect(passes).toBe(chosen.toSorted().join('') === '1234');
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
