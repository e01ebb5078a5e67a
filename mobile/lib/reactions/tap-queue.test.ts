import type { Choice } from '@opinion-spectrum/contract';

import { memoryDisk } from '@/test/queue-world';

import { createTapQueue, GUEST, GUEST_TAP_LASTS_MS, hasLapsed, TAP_PREFIX } from './tap-queue';

const NOON = { wall: Date.UTC(2030, 0, 1, 12), uptime: 0, launch: 'one' };

const tapOf = (owner: string, opinionId: string, choice: Choice = 'disagree', moment = NOON) => ({
  owner,
  opinionId,
  topicId: 'topic',
  choice,
  time: { ...moment, estimate: null, notBefore: 0 },
});

function queued(disk) {
  const queue = createTapQueue(disk);
  queue.reload();
  return queue.store.getState().taps.map((tap) => `${tap.owner} ${tap.opinionId} ${tap.choice}`);
}

test("tabs that have not yet seen each other's writes lose nothing", () => {
  const shared = new Map<string, string>();
  const tabs = [0, 1].map(() => {
    const view = memoryDisk();
    const both = [view, memoryDisk(shared)];
    return createTapQueue({
      ...view,
      setItem: (name, value) => both.forEach((disk) => disk.setItem(name, value)),
      removeItem: (name) => both.forEach((disk) => disk.removeItem(name)),
    });
  });
  tabs[0]!.add(tapOf('ann', 'first'));
  tabs[1]!.add(tapOf('ann', 'first', 'support_some', { ...NOON, launch: 'two' }));
  tabs[0]!.remove(tabs[0]!.store.getState().taps[0]!);

  expect(queued(memoryDisk(shared))).toEqual(['ann first support_some']);
});

test('a later tap replaces an earlier one even after the clock is put back', () => {
  const disk = memoryDisk();
  const queue = createTapQueue(disk);
  queue.add(tapOf('ann', 'first'));
  queue.add(tapOf('ann', 'first', 'support_some', { ...NOON, wall: 1000 }));

  expect(queued(disk)).toEqual(['ann first support_some']);
  expect(disk.names()).toHaveLength(1);
});

test('a damaged entry is cleared away and costs no other', () => {
  const disk = memoryDisk();
  createTapQueue(disk).add(tapOf('ann', 'first'));
  ['{"owner":', 'null', '{}'].forEach((text, index) => disk.setItem(TAP_PREFIX + index, text));

  expect(queued(disk)).toEqual(['ann first disagree']);
  expect(disk.names()).toHaveLength(1);
});

test("only a guest's last tap waits", () => {
  const disk = memoryDisk();
  const queue = createTapQueue(disk);
  queue.add(tapOf(GUEST, 'first'));
  const tap = queue.add(tapOf(GUEST, 'second'));

  expect(queued(disk)).toEqual(['guest second disagree']);
  const inTime = { ...NOON, wall: NOON.wall + GUEST_TAP_LASTS_MS - 1, launch: 'two' };
  expect(hasLapsed(tap, inTime)).toBe(false);
});

test.each([
  ['after a restart', { wall: NOON.wall + GUEST_TAP_LASTS_MS, uptime: 0, launch: 'two' }],
  ['although the clock was put back', { ...NOON, uptime: GUEST_TAP_LASTS_MS }],
])("a guest's forgotten tap expires %s", (_when, later) => {
  const tap = createTapQueue(memoryDisk()).add(tapOf(GUEST, 'first'));
  expect(hasLapsed(tap, later)).toBe(true);
});
