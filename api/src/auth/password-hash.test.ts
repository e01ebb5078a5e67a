import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { HASHES_AT_ONCE, MOST_WAITING, queueHashing } from './password-hash';

test('a crowd hashes a few at a time, and one more than the queue holds is told to try again', async () => {
  let running = 0;
  async function hash() {
    const alongside = (running += 1);
    await setImmediate();
    running -= 1;
    return alongside;
  }
  const crowd = Array.from({ length: HASHES_AT_ONCE + MOST_WAITING }, () => queueHashing(hash));
  await expect(queueHashing(hash)).rejects.toMatchObject({ status: 503, code: 'busy' });
  expect(Math.max(...(await Promise.all(crowd)))).toBe(HASHES_AT_ONCE);
  expect(await queueHashing(hash)).toBe(1);
});
