import { CHOICES } from '@opinion-spectrum/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { apiClient } from '../support/client';
import { react, readersOf } from '../support/crowd';
import { openNewsroom } from '../support/newsroom';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

// On PostgreSQL a second instance takes half the requests, so that transactions really contend.
const { DATABASE_URL, AUTH_SECRET } = newsroom.environment;
const twin = DATABASE_URL ? await openNewsroom({ DATABASE_URL, AUTH_SECRET }) : null;
afterAll(() => twin?.close());

const READERS = 6;
const reader = fc.nat(READERS - 1);
const tap = fc.record({
  reader,
  opinion: fc.nat(7),
  choice: fc.constantFrom(...CHOICES),
  sendings: fc.integer({ min: 1, max: 3 }),
});

/** Taps in the order they were made, who deletes their account meanwhile, and the order of arrival. */
const mornings = fc
  .tuple(fc.array(tap, { minLength: 60, maxLength: 120 }), fc.uniqueArray(reader, { maxLength: 2 }))
  .chain(([taps, leavers]) => {
    const requests = [
      ...taps.flatMap((each, order) => Array(each.sendings).fill({ ...each, order })),
      ...leavers.map((leaver) => ({ reader: leaver, leaves: true })),
    ];
    return fc.record({
      taps: fc.constant(taps),
      leavers: fc.constant(leavers),
      arrivals: fc.shuffledSubarray(requests, { minLength: requests.length }),
    });
  });

test('whatever the order of taps, retries and deletions, every tally equals a recount', async () => {
  const property = fc.asyncProperty(mornings, async ({ taps, leavers, arrivals }) => {
    const opinions = [await newsroom.publish(), await newsroom.publish()].flatMap(
      (topic) => topic.opinions,
    );
    const readers = await readersOf(newsroom, READERS);
    const start = newsroom.now().getTime() - 60_000;

    const waiting = [...arrivals];
    const connection = async (_, index: number) => {
      const { url } = (index % 2 && twin) || newsroom;
      for (let request; (request = waiting.shift());) {
        const client = apiClient(url, readers[request.reader].token);
        const { status } = request.leaves
          ? await client.delete('/me')
          : await react(
              client,
              opinions[request.opinion],
              request.choice,
              new Date(start + request.order),
            );
        expect(leavers.includes(request.reader) ? [200, 204, 401] : [200]).toContain(status);
      }
    };
    await Promise.all(Array.from({ length: 12 }, connection));

    expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
    const kept = taps.filter((each) => !leavers.includes(each.reader));
    const latest = new Map(kept.map((each) => [`${each.reader} ${each.opinion}`, each]));
    for (const [index, each] of readers.entries()) {
      if (leavers.includes(index)) continue;
      const own = [...latest.values()].filter(({ reader }) => reader === index);
      const { reactions } = (await each.get('/me/reactions')).body;
      expect(new Map(reactions.map(({ opinionId, choice }) => [opinionId, choice]))).toEqual(
        new Map(own.map(({ opinion, choice }) => [opinions[opinion].id, choice])),
      );
    }
    for (const [index, opinion] of opinions.entries()) {
      const counted = [...latest.values()].filter((each) => each.opinion === index);
      if (counted.length === 0) continue;
      expect(
        (await readers[counted[0].reader].get(`/opinions/${opinion.id}/tally`)).body.total,
      ).toBe(counted.length);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
  expect(
    [...newsroom.logLines, ...(twin?.logLines ?? [])].filter((line) => line.includes('"error"')),
  ).toEqual([]);
});
