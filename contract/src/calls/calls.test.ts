import { expect, test } from 'vitest';

import * as calls from '.';

test('each call belongs to exactly one feature', () => {
  const { CALLS, ...features } = calls;
  expect(Object.values(features).flatMap(Object.keys).sort()).toEqual(Object.keys(CALLS).sort());
});
