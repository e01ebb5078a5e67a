import { randomUUID } from 'node:crypto';

import { CHOICES } from '@opinion-spectrum/contract';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStore } from 'zustand';

import { ApiError } from '@/lib/api/api-error';
import { createServerClock } from '@/lib/reactions/server-clock';
import { createTapQueue } from '@/lib/reactions/tap-queue';
import { startTapSender } from '@/lib/reactions/tap-sender';
import { memoryDisk } from '@/test/queue-world';

import { type Person, succeeded } from '../support/client';
import { readersOf } from '../support/crowd';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';
import { withSlot } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();

/** The app's own queue, clock and sender, on a connection to the real server that can fail. */
function openDevice(reader: Person, shown) {
  const owner = reader.user.id;
  const queue = createTapQueue(memoryDisk());
  const clock = createServerClock({
    readDevice: () => ({ wall: Date.now(), uptime: performance.now(), launch: 'one' }),
    askServer: async () => Date.parse((await succeeded(reader.get('/time'))).now),
    memory: createStore(() => ({ contact: null, lastSent: 0 })),
  });
  const headlineOfTap = new Map<string, string>();
  const sender = startTapSender({
    queue,
    clock,
    queryClient: new QueryClient(),
    signedInId: () => owner,
    async put(tap, request) {
      const { network } = device;
      if (network === 'down') throw new ApiError();
      const { status, body } = await reader.put(`/opinions/${tap.opinionId}/reaction`, request);
      if (network === 'loses answers') throw new ApiError();
      if (status !== 200) throw new ApiError({ status, data: body, headers: {} });
      return body;
    },
    onAccepted: (tap) => device.answered.add(headlineOfTap.get(tap.id)),
    onHeld: () => outcomesMet.add('held'),
    onUnproven: () => outcomesMet.add('unproven'),
    onDropped(tap, reason) {
      outcomesMet.add(reason);
      device.answered.add(headlineOfTap.get(tap.id));
    },
  });
  const device = {
    reader,
    shown,
    network: 'up',
    /** The last choice for each headline that was on screen at a tap. */
    meant: new Map<string, string>(),
    answered: new Set(),
    stop: sender.stop,
    queued: () => queue.store.getState().taps,
    retry: () => sender.retryNow(device.queued()),
    tap(slot: number, choice) {
      const { id, headline } = device.shown.opinions[slot];
      const tap = { owner, topicId: shown.id, opinionId: id, choice, time: clock.timeTap() };
      headlineOfTap.set(queue.add(tap).id, headline);
      device.meant.set(headline, choice);
    },
  };
  return device;
}

const outcomesMet = new Set<string>();

const step = fc.record({
  does: fc.constantFrom(
    'tap',
    'tap',
    'tap',
    'network',
    'refresh',
    'replace',
    'mend link',
    'swap',
    'withdraw or publish',
  ),
  device: fc.nat(1),
  slot: fc.nat(3),
  choice: fc.constantFrom(...CHOICES),
  network: fc.constantFrom('up', 'down', 'loses answers'),
});

/** An article is known by its headline here, which the server's ids know nothing of. */
async function edit(editor: Person, path: string, { does, slot }) {
  const topic = await succeeded(editor.get(path));
  const url = `https://example.org/${randomUUID()}`;
  if (does === 'withdraw or publish')
    return editor.post(`${path}/${topic.state === 'published' ? 'withdraw' : 'publish'}`, {});
  if (does === 'mend link')
    return editor.put(path, { ...withSlot(topic, slot, { url }), reactions: 'keep' });
  if (does === 'swap') {
    const opinions = topic.opinions.map((each) => ({ ...each, position: 5 - each.position }));
    return editor.put(path, { ...topic, opinions });
  }
  const replaced = withSlot(topic, slot, { url, headline: url });
  const answer = await editor.put(path, replaced);
  return answer.status === 409 ? editor.put(path, { ...replaced, reactions: 'discard' }) : answer;
}

test('among relinks, withdrawals and lost answers, a reaction counts only for the article that its reader saw', async () => {
  const editor = await newsroom.editor();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const topic = await newsroom.publish();
      const path = `/editor/topics/${topic.id}`;
      const readPublic = () => newsroom.guest.get(`/topics/${topic.id}`);
      const devices = (await readersOf(newsroom, 2)).map((reader) => openDevice(reader, topic));

      for (const next of steps) {
        const device = devices[next.device];
        if (next.does === 'tap') device.tap(next.slot, next.choice);
        else if (next.does === 'network') {
          device.network = next.network;
          device.retry();
        } else if (next.does === 'refresh') {
          const { status, body } = await readPublic();
          if (status === 200) device.shown = body;
        } else await succeeded(edit(editor, path, next));
      }

      if ((await readPublic()).status === 404) await succeeded(editor.post(`${path}/publish`, {}));
      const { opinions } = await succeeded(readPublic());
      const headlines = new Map(opinions.map(({ id, headline }) => [id, headline]));
      for (const device of devices) {
        device.network = 'up';
        device.retry();
        await expect.poll(device.queued, { interval: 10 }).toEqual([]);
        device.stop();

        const { reactions } = await succeeded(device.reader.get('/me/reactions'));
        const counted = reactions.map(({ opinionId, choice }) => [
          headlines.get(opinionId),
          choice,
        ]);
        const stillThere = new Set(headlines.values());
        expect(new Map(counted)).toEqual(
          new Map([...device.meant].filter(([headline]) => stillThere.has(headline))),
        );
        expect(device.answered).toEqual(new Set(device.meant.keys()));
      }
      expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 13, numRuns: 15, endOnFailure: true });
  expect(outcomesMet).toEqual(new Set(['held', 'replaced']));
});
