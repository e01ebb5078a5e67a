import { expect, test } from 'vitest';

import { CHOICE_SCORES, CHOICES } from '../choices';
import { campsFor, commonGroundAmong } from './common-ground';

const group = (readers: number, ...scores: number[]) => ({
  readers,
  choices: scores.map((score) => CHOICES.find((choice) => CHOICE_SCORES[choice] === score)!),
});

const camps = (left: [number, number], right: [number, number]) => ({
  left: { supporters: left[0], readers: left[1] },
  right: { supporters: right[0], readers: right[1] },
});

test('a reader is placed by the other three opinions, not by the one being judged', () => {
  // Without the first opinion, both groups lean the opposite way from their overall scores.
  const crowd = [group(5, 2, -1, 0, 0), group(6, -2, 1, 0, 0)];
  expect(campsFor(crowd, 0)).toEqual(camps([0, 6], [5, 5]));
});

test('sides are compared by mean, and a reader with equal means is in neither camp', () => {
  const crowd = [group(5, 1, 2, -1, -1), group(5, 1, -2, 1, 1), group(9, 2, 1, 1, 1)];
  expect(campsFor(crowd, 0)).toEqual(camps([5, 5], [5, 5]));
});

test('camps are withheld until both have five readers', () => {
  expect(campsFor([group(50, 2, 2, -2, -2), group(4, -2, -2, 2, 2)], 1)).toBeNull();
});

test('common ground needs more than half of each camp', () => {
  expect(
    commonGroundAmong([
      { opinionId: 'exactly half', camps: camps([3, 6], [6, 6]) },
      { opinionId: 'too few', camps: null },
    ]),
  ).toBeNull();
});

test('the smoothed product prefers broad support to a small unanimous camp', () => {
  expect(
    commonGroundAmong([
      { opinionId: 'small', camps: camps([5, 5], [5, 5]) },
      { opinionId: 'broad', camps: camps([90, 100], [90, 100]) },
    ]),
  ).toBe('broad');
});
