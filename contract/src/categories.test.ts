import { expect, test } from 'vitest';

import { canonicalFilter, CATEGORIES } from './categories';

test('a filter has one spelling, whatever the order of choosing', () => {
  expect(canonicalFilter(['Culture', 'Sports', 'Culture'])).toEqual(['Sports', 'Culture']);
});

test('choosing none or all six is "All"', () => {
  expect([canonicalFilter([]), canonicalFilter(CATEGORIES)]).toEqual([[], []]);
});
