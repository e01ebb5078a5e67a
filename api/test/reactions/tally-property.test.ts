import { CHOICES, DAY_MS, FLAG_REASONS } from '@opinion-spectrum/contract';
import { campsFor, commonGroundAmong } from '@opinion-spectrum/contract/rules';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { rowsOf } from '../support/account-helpers';
import { apiClient, succeeded } from '../support/client';
import { react, readersOf } from '../support/crowd';
import { openNewsroom } from '../support/newsroom';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

// On PostgreSQL a second instance takes half the requests, so that transactions really contend.
const { DATABASE_URL, AUTH_SECRET, SMTP_URL } = newsroom.environment;
const twin = DATABASE_URL ? await openNewsroom({ DATABASE_URL, AUTH_SECRET, SMTP_URL }) : null;
afterAll(() => twin?.close());

const READERS = 6;
const reader = fc.nat(READERS - 1);
const tap = fc.record({
  reader,
  opinion: fc.nat(7),
  choice: fc.constantFrom(...CHOICES),
  sendings: fc.integer({ min: 1, max: 3 }),
});

const flag = fc.record({ reader, opinion: fc.nat(7), reason: fc.constantFrom(...FLAG_REASONS) });

const countsOf = (keys: readonly string[], values: string[]) =>
  Object.fromEntries(keys.map((key) => [key, values.filter((value) => value === key).length]));

/** A topic's results, worked out from each reader's own rows. */
async function recountedResults(topic, oldIds: string[]) {
  const all = (await rowsOf(newsroom, 'reactions')).filter((row) => row.topic_id === topic.id);
  const flags = await rowsOf(newsroom, 'flags');
  const on = (rows, { id }) => rows.filter((row) => row.opinion_id === id);
  const started = [...new Set(all.map((row) => row.user_id))].map((userId) =>
    topic.opinions.map((each) => on(all, each).find((row) => row.user_id === userId)?.choice),
  );
  const crowd = started
    .filter((own) => own.every(Boolean))
    .map((choices) => ({ choices, readers: 1 }));
  const opinions = topic.opinions.map((opinion, index) => {
    const choices = on(all, opinion).map((row) => row.choice);
    return {
      opinionId: opinion.id,
      tally: {
        total: choices.length,
        counts: choices.length < 5 ? null : countsOf(CHOICES, choices),
      },
      flags: countsOf(
        FLAG_REASONS,
        on(flags, opinion).map((row) => row.reason),
      ),
      camps: campsFor(crowd, index),
    };
  });
  const fromNewAccounts = all.filter((row) => !oldIds.includes(row.user_id)).length;
  return {
    opinions,
    commonGround: commonGroundAmong(opinions),
    readers: { started: started.length, completed: crowd.length },
    reactions: { total: all.length, fromNewAccounts },
  };
}

/** Taps in the order they were made, who deletes their account meanwhile, and the order of arrival. */
const mornings = fc
  .tuple(
    fc.array(tap, { minLength: 60, maxLength: 120 }),
    fc.uniqueArray(reader, { maxLength: 2 }),
    fc.array(flag, { minLength: 20, maxLength: 40 }),
  )
  .chain(([taps, leavers, flags]) => {
    const requests = [
      ...taps.flatMap((each, order) => Array(each.sendings).fill({ ...each, order })),
      ...flags,
      ...leavers.map((leaver) => ({ reader: leaver, leaves: true })),
    ];
    return fc.record({
      taps: fc.constant(taps),
      leavers: fc.constant(leavers),
      arrivals: fc.shuffledSubarray(requests, { minLength: requests.length }),
    });
  });

test('whatever the order of taps, flags, retries and deletions, tallies and results equal a recount', async () => {
  const property = fc.asyncProperty(mornings, async ({ taps, leavers, arrivals }) => {
    const old = await readersOf(newsroom, READERS / 2);
    await Promise.all([newsroom.advance(DAY_MS), twin?.advance(DAY_MS)]);
    const readers = [...old, ...(await readersOf(newsroom, READERS / 2))];
    const topics = [await newsroom.publish(), await newsroom.publish()];
    const opinions = topics.flatMap((topic) => topic.opinions);
    const start = newsroom.now().getTime() - 60_000;

    const waiting = [...arrivals];
    const connection = async (_, index: number) => {
      const { url } = (index % 2 && twin) || newsroom;
      for (let request; (request = waiting.shift());) {
        const client = apiClient(url, readers[request.reader].token);
        const { status } = request.leaves
          ? await client.delete('/me')
          : request.reason
            ? await client.put(`/opinions/${opinions[request.opinion].id}/flag`, {
                reason: request.reason,
              })
            : await react(
                client,
                opinions[request.opinion],
                request.choice,
                new Date(start + request.order),
              );
        expect(
          leavers.includes(request.reader) ? [200, 204, 401] : [request.reason ? 204 : 200],
        ).toContain(status);
      }
    };
    await Promise.all(Array.from({ length: 12 }, connection));

    expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
    const editor = await newsroom.editor();
    const oldIds = old.map(({ user }) => user.id);
    for (const topic of topics) {
      expect(await succeeded(editor.get(`/editor/topics/${topic.id}/results`))).toMatchObject(
        await recountedResults(topic, oldIds),
      );
    }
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
