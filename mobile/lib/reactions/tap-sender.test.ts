import { CHOICES, DAY_MS, HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import fc from 'fast-check';

import { createWorld, type Fate, refused } from '@/test/queue-world';

import { MOST_IN_FLIGHT } from './tap-sender';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2030, 0, 1) }));
afterEach(() => jest.useRealTimers());

const ACCOUNTS = ['ann', 'bob'];
const tabIndex = fc.nat(2);
const clockError = fc.constantFrom(0, DAY_MS, -DAY_MS);

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      does: fc.constant('tap' as const),
      tab: tabIndex,
      opinion: fc.constantFrom('first', 'second'),
      choice: fc.constantFrom(...CHOICES),
    }),
  },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('wait' as const), ms: fc.nat(20_000) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      does: fc.constantFrom('restart', 'network', 'account', 'clock', 'sleep', 'catch up'),
      tab: tabIndex,
    }),
  },
);

const fate = fc.constantFrom<Fate>(
  'answered',
  'slow',
  'lost',
  'answer lost',
  'late',
  refused(429, 'rate_limited', { 'retry-after': '5' }),
  refused(503, 'unavailable'),
  refused(409, 'withdrawn'),
);

test('the latest tap wins over any mix of tabs, devices, kills, clocks and lost requests', async () => {
  const story = fc.record({
    steps: fc.array(step, { maxLength: 30, size: 'max' }),
    fates: fc.array(fate, { maxLength: 12, size: 'max' }),
    errors: fc.tuple(clockError, clockError),
    jump: fc.constantFrom(DAY_MS, -DAY_MS),
    timeLatency: fc.constantFrom(20, 600),
  });

  const property = fc.asyncProperty(story, async ({ steps, fates, errors, jump, timeLatency }) => {
    const waitingFates = [...fates];
    const world = createWorld(() => waitingFates.shift() ?? 'answered');
    const [laptop, phone] = errors.map((clockError) =>
      world.createDevice({ clockError, timeLatency }),
    );
    const devices = [laptop!, laptop!, phone!];
    const tabs = devices.map((device) => device.open());
    const changedClocks = new Set();
    const latest = {};
    let lastTab = 0;
    await pass(1000);

    for (const step of steps) {
      if (step.does === 'wait') {
        await pass(step.ms);
        continue;
      }
      const device = devices[step.tab]!;
      if (step.does === 'tap') {
        // Taps in one place may come at once, but a person needs a second to change places.
        await pass(step.tab === lastTab ? 0 : 1000);
        lastTab = step.tab;
        tabs[step.tab]!.tap(step.opinion, step.choice);
        latest[`${device.account} ${step.opinion}`] = step.choice;
      } else if (step.does === 'restart') {
        tabs[step.tab]!.kill();
        await pass(100);
        tabs[step.tab] = device.open();
      } else if (step.does === 'network') {
        device.isOnline = !device.isOnline;
      } else if (step.does === 'account') {
        device.account = ACCOUNTS.find((account) => account !== device.account)!;
        tabs.forEach((tab) => tab.sender.update());
      } else if (step.does === 'clock' && !changedClocks.has(device)) {
        changedClocks.add(device);
        device.clockError += jump;
      } else if (step.does === 'sleep') {
        jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
        [laptop!, phone!].forEach((sleeper) => (sleeper.slept += 10 * MINUTE_MS));
      } else if (step.does === 'catch up') {
        tabs[step.tab]!.queue.reload();
      }
    }

    for (const account of ACCOUNTS) {
      devices.forEach((device) => Object.assign(device, { account, isOnline: true }));
      tabs.forEach((tab) => tab.queue.reload());
      await pass(HOUR_MS);
    }
    tabs.forEach((tab) => tab.kill());

    expect(world.choices()).toEqual(latest);
    expect(world.faults).toEqual([]);
    expect(devices.flatMap((device) => device.disk.names())).toEqual([]);
  });

  await fc.assert(property, { seed: 4, numRuns: 400 });
});

test('rapid taps send the first and the last, one after the other', async () => {
  const world = createWorld(() => 'slow');
  const tab = world.createDevice().open();
  for (const choice of CHOICES) {
    tab.tap('first', choice);
    await pass(200);
  }
  await pass(MINUTE_MS);

  expect(world.requests.map(({ tap }) => tap.choice)).toEqual(['strong_support', 'strong_oppose']);
  expect(world.faults).toEqual([]);
});

test('nothing leaves until the tap is on the disk', async () => {
  const world = createWorld();
  const device = world.createDevice();
  let finishWriting;
  const written = new Promise<boolean>((resolve) => (finishWriting = resolve));
  device.disk.flush = () => written;
  device.open().tap('first', 'disagree');
  await pass(MINUTE_MS);
  expect(world.requests).toEqual([]);

  finishWriting(true);
  await pass(1000);
  expect(world.choices()).toEqual({ 'ann first': 'disagree' });
});

test('retries wait twice as long each time, up to half a minute', async () => {
  const world = createWorld(() => refused(500, 'internal'));
  world.createDevice().open().tap('first', 'disagree');
  await pass(3 * MINUTE_MS);

  [1, 2, 4, 8, 16, 30, 30].forEach((seconds, index) => {
    const gap = world.requests[index + 1]!.at - world.requests[index]!.at - 50;
    expect(gap).toBeGreaterThanOrEqual(seconds * 750 - 1);
    expect(gap).toBeLessThanOrEqual(seconds * 1000);
  });
});

test.each([429, 503])('Retry-After on a %i holds back every tap, new ones too', async (status) => {
  const fates: Fate[] = [refused(status, 'busy', { 'retry-after': '40' })];
  const world = createWorld(() => fates.shift() ?? 'answered');
  const tab = world.createDevice().open();
  tab.tap('first', 'disagree');
  await pass(1000);
  tab.tap('second', 'support_some');
  await pass(38_000);
  expect(world.requests).toHaveLength(1);

  await pass(2000);
  expect(world.choices()).toEqual({ 'ann first': 'disagree', 'ann second': 'support_some' });
});

test('a long queue drains a few at a time', async () => {
  const world = createWorld(() => 'slow');
  const tab = world.createDevice().open();
  for (let opinion = 0; opinion < 100; opinion += 1) tab.tap(`opinion${opinion}`, 'disagree');
  await pass(1000);
  expect(world.requests).toHaveLength(MOST_IN_FLIGHT);

  await pass(3 * MINUTE_MS);
  expect(Object.keys(world.choices())).toHaveLength(100);
  expect(world.requests).toHaveLength(100);
});

test('a gone opinion is dropped, a withdrawn one waits seven days, and neither blocks another', async () => {
  const fates: Record<string, Fate> = {
    gone: refused(404, 'not_found'),
    withdrawn: refused(409, 'withdrawn'),
    'behind a broken proxy': refused(404, null),
  };
  const world = createWorld((tap) => fates[tap.opinionId] ?? 'answered');
  const device = world.createDevice();
  const tab = device.open();
  [...Object.keys(fates), 'live'].forEach((opinion) => tab.tap(opinion, 'disagree'));
  await pass(1000);
  expect(world.choices()).toEqual({ 'ann live': 'disagree' });
  expect(world.dropped).toEqual(['gone replaced']);

  jest.setSystemTime(Date.now() + 7 * DAY_MS - HOUR_MS);
  device.clockError = 30 * DAY_MS;
  await pass(HOUR_MS - MINUTE_MS);
  expect(world.dropped).toEqual(['gone replaced']);

  await pass(10 * MINUTE_MS);
  expect(world.dropped).toEqual(['gone replaced', 'withdrawn expired']);
  expect(tab.queue.store.getState().taps).toMatchObject([{ opinionId: 'behind a broken proxy' }]);
});

test('a held tap can be sent at once, however long its retries have grown', async () => {
  let fate: Fate = refused(409, 'withdrawn');
  const world = createWorld(() => fate);
  const tab = world.createDevice().open();
  tab.tap('first', 'disagree');
  await pass(HOUR_MS);

  fate = 'answered';
  tab.sender.retryNow(tab.queue.store.getState().taps);
  await pass(500);
  expect(world.choices()).toEqual({ 'ann first': 'disagree' });
});

test("a device that has never reached the server still sends the tap's own time", async () => {
  const world = createWorld();
  const device = Object.assign(world.createDevice({ clockError: -DAY_MS }), { isOnline: false });
  const tab = device.open();
  const tappedAt = Date.now();
  tab.tap('first', 'disagree');
  tab.kill();
  await pass(HOUR_MS);
  device.isOnline = true;
  device.open();
  await pass(1000);

  expect(Math.abs(world.requests[0]!.chosenAt - tappedAt)).toBeLessThan(100);
});
