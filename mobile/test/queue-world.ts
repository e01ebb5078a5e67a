import { type Choice, type ReactionRequest } from '@opinion-spectrum/contract';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { ApiError } from '@/lib/api/api-error';
import { type ClockMemory, createServerClock } from '@/lib/reactions/server-clock';
import { createTapQueue, type Tap, type TapDisk } from '@/lib/reactions/tap-queue';
import { startTapSender } from '@/lib/reactions/tap-sender';

/** What becomes of one request. A late one times out, and reaches the server after that. */
export type Fate = 'answered' | 'slow' | 'lost' | 'answer lost' | 'late' | ApiError;

export const refused = (status: number, code: string | null, headers = {}) =>
  new ApiError({ status, headers, data: code ? { error: { code, message: code } } : undefined });

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const TIMEOUT_MS = 8000;

export function memoryDisk(saved = new Map<string, string>()): TapDisk {
  return {
    getItem: (name) => saved.get(name) ?? null,
    setItem: (name, value) => void saved.set(name, value),
    removeItem: (name) => void saved.delete(name),
    names: (prefix = '') => [...saved.keys()].filter((name) => name.startsWith(prefix)),
    flush: async () => true,
  };
}

/** The real queue, clock and sender on simulated devices. Under fake timers, `Date` is the server's clock. */
export function createWorld(fateOf: (tap: Tap) => Fate = () => 'answered') {
  const stored = new Map<string, { choice: Choice; at: number }>();
  const requests: { tap: Tap; at: number; chosenAt: number }[] = [];
  const dropped: string[] = [];
  const faults: string[] = [];
  let launches = 0;

  function arrive(tap: Tap, { choice, chosenAt }: ReactionRequest) {
    const key = `${tap.owner} ${tap.opinionId}`;
    const at = Math.min(Date.parse(chosenAt!), Date.now());
    if (at >= (stored.get(key)?.at ?? 0)) stored.set(key, { choice, at });
    const tally = { opinionId: tap.opinionId, counts: null, total: 1 };
    return { choice: stored.get(key)!.choice, tally };
  }

  async function travel(tap: Tap, request: ReactionRequest) {
    requests.push({ tap, at: Date.now(), chosenAt: Date.parse(request.chosenAt!) });
    const fate = fateOf(tap);
    await wait(fate === 'slow' ? 5000 : 50);
    if (fate instanceof ApiError) throw fate;
    if (fate === 'answered' || fate === 'slow') return arrive(tap, request);
    if (fate === 'answer lost') arrive(tap, request);
    if (fate === 'late') void wait(3 * TIMEOUT_MS).then(() => arrive(tap, request));
    await wait(TIMEOUT_MS);
    throw new ApiError();
  }

  function createDevice({ clockError = 0, timeLatency = 50 } = {}) {
    const disk = memoryDisk();
    const memory = createStore<ClockMemory>(() => ({ contact: null, lastSent: 0 }));
    const device = { disk, clockError, slept: 0, isOnline: true, account: 'ann', open };

    function open() {
      const launch = `launch${++launches}`;
      const startedAt = Date.now() - device.slept;
      const inFlight = new Set<string>();
      let isKilled = false;

      const whileAlive = <T>(work: Promise<T>) =>
        work.finally(() => (isKilled ? new Promise(() => {}) : undefined));
      const readDevice = () => ({
        wall: Date.now() + device.clockError,
        uptime: Date.now() - device.slept - startedAt,
        launch,
      });
      async function askServer() {
        if (!device.isOnline) throw new ApiError();
        const now = Date.now();
        await whileAlive(wait(timeLatency));
        return now;
      }
      async function put(tap: Tap, request: ReactionRequest) {
        if (tap.owner !== device.account) faults.push("sent another account's tap");
        if (inFlight.has(tap.opinionId)) faults.push('two in flight for one opinion');
        if (!device.isOnline) throw new ApiError();
        inFlight.add(tap.opinionId);
        return whileAlive(travel(tap, request)).finally(() => inFlight.delete(tap.opinionId));
      }

      const queue = createTapQueue(disk);
      const clock = createServerClock({ readDevice, askServer, memory });
      queue.reload();
      clock.now().catch(() => {});
      const sender = startTapSender({
        queue,
        clock,
        queryClient: new QueryClient(),
        signedInId: () => device.account,
        put,
        onAccepted() {},
        onHeld() {},
        onUnproven() {},
        onDropped: (tap, reason) => dropped.push(`${tap.opinionId} ${reason}`),
      });

      return {
        queue,
        sender,
        readDevice,
        tap: (opinionId: string, choice: Choice, owner = device.account) =>
          void queue.add({ owner, opinionId, topicId: 'topic', choice, time: clock.timeTap() }),
        kill() {
          isKilled = true;
          sender.stop();
        },
      };
    }
    return device;
  }

  const choices = () => Object.fromEntries([...stored].map(([key, { choice }]) => [key, choice]));
  return { createDevice, choices, requests, dropped, faults };
}
