import { expect, test } from 'vitest';

import { type Ends, positionLabel, POSITIONS } from './positions';

const words = (ends?: Ends) => POSITIONS.map((position) => positionLabel(position, ends));

test('positions read from left to right', () => {
  expect(words()).toEqual(['Left', 'Leans left', 'Leans right', 'Right']);
});

test('named ends lend their words, spelled as the editor spelled them', () => {
  expect(words({ leftLabel: 'Keep VAR', rightLabel: 'Drop VAR' })).toEqual([
    'Keep VAR',
    'Leans: Keep VAR',
    'Leans: Drop VAR',
    'Drop VAR',
  ]);
});

test('one named end alone changes nothing', () => {
  expect(words({ leftLabel: 'Keep VAR', rightLabel: null })).toEqual(words());
});
