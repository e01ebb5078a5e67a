import { CHOICES } from '@opinion-spectrum/contract';
import { expect } from 'vitest';

import { apiClient, succeeded } from '../test/support/client';
import { react } from '../test/support/crowd';
import type { Instance } from './server-process';

const READERS = 12;

/** An editor who keeps publishing and readers who keep reacting, with a record of what was acknowledged. */
export async function prepareTraffic(instance: Instance) {
  const topics = [await instance.publish()];
  const people = await Promise.all(Array.from({ length: READERS }, () => instance.reader()));
  // For each opinion, what the server may hold: the acknowledged choice, and any unanswered since.
  const readers = people.map(({ token }) => ({ token, possible: new Map<string, unknown[]>() }));
  let acknowledged = 0;
  let taps = 0;

  async function tapOnce({ token, possible }: (typeof readers)[number], url: string) {
    taps += 1;
    const opinion = topics.at(-1 - (taps % Math.min(3, topics.length))).opinions[taps % 4];
    const choice = CHOICES[taps % CHOICES.length];
    possible.set(opinion.id, [...(possible.get(opinion.id) ?? [undefined]), choice]);
    await succeeded(react(apiClient(url, token), opinion, choice));
    possible.set(opinion.id, [choice]);
    acknowledged += 1;
  }

  return {
    /** Writes to `urls`, and calls `fault` in mid-flow once `reactions` more have been acknowledged. */
    async runInto(fault: () => Promise<unknown>, reactions: number, urls = [instance.url]) {
      const faultAt = acknowledged + reactions;
      let faulting: Promise<unknown> | undefined;
      let over = false;
      async function repeat(step: () => Promise<unknown>) {
        while (!over) {
          await step().catch((error) => {
            if (!faulting) throw error;
          });
          if (acknowledged >= faultAt) faulting ??= fault().finally(() => (over = true));
        }
      }
      await Promise.all([
        repeat(async () => topics.push(await instance.publish())),
        ...readers.map((reader, index) => repeat(() => tapOnce(reader, urls[index % urls.length]))),
      ]);
      await faulting;
    },

    async expectNothingLost(url = instance.url) {
      for (const { id, title } of topics) {
        expect((await apiClient(url).get(`/topics/${id}`)).body.title).toBe(title);
      }
      for (const { token, possible } of readers) {
        const { reactions } = await succeeded(apiClient(url, token).get('/me/reactions'));
        const stored = new Map(reactions.map(({ opinionId, choice }) => [opinionId, choice]));
        for (const [opinionId, choices] of possible)
          expect(choices).toContain(stored.get(opinionId));
      }
    },
  };
}
