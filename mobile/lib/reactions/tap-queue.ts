import { type Choice, MINUTE_MS } from '@opinion-spectrum/contract';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceStorage } from '@/lib/device/device-storage';
import { leastElapsed, type Moment, type TapTime } from './tap-time';

export type Tap = {
  id: string;
  /** The account that may send it, or `GUEST`. */
  owner: string;
  opinionId: string;
  topicId: string;
  choice: Choice;
  /** Rises with each tap on one opinion, whatever the device's clock does. */
  order: number;
  time: TapTime;
};

export type QueueState = {
  /** Each owner's newest tap on each opinion, oldest first. */
  taps: Tap[];
};

export type TapQueue = {
  store: StoreApi<QueueState>;
  /** Resolves once the tap is stored: false if the device refused it. */
  add(tap: Omit<Tap, 'id' | 'order'>): Promise<boolean>;
  remove(tap: Tap): void;
  removeAllOf(owner: string): void;
  /** Gives the guest's tap to the account that just signed in, unless it has expired. */
  adoptGuestTap(owner: string, now: Moment): void;
  /** Catches up with the disk, and returns the taps that another browser tab took off it. */
  reload(): Tap[];
  stored(): Promise<boolean>;
};

export type TapDisk = Omit<DeviceStorage, 'load' | 'watch'>;

export const GUEST = 'guest';
export const TAP_PREFIX = 'tap.';
export const GUEST_TAP_LASTS_MS = 30 * MINUTE_MS;

const nameOf = (tap: Tap): string => `${TAP_PREFIX}${tap.owner}.${tap.id}`;

/** A guest holds one tap in all; an account holds one for each opinion. */
const placeOf = (tap: Pick<Tap, 'owner' | 'opinionId'>): string =>
  tap.owner === GUEST ? GUEST : `${tap.owner}.${tap.opinionId}`;

const oldestFirst = (a: Tap, b: Tap): number => a.order - b.order || (a.id < b.id ? -1 : 1);

function parseTap(text: string | null): Tap | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/**
 * Every tap has a key of its own, written once and removed once. Nothing is read, changed and
 * written back, so two browser tabs cannot undo each other's work.
 */
export function createTapQueue(disk: TapDisk): TapQueue {
  const store = createStore<QueueState>(() => ({ taps: [] }));
  let known = new Map<string, Tap>();
  let tapCount = 0;

  function read(name: string): Tap[] {
    const tap = known.get(name) ?? parseTap(disk.getItem(name));
    if (tap && nameOf(tap) === name) return [tap];
    disk.removeItem(name);
    return [];
  }

  function newestOnDisk(): Map<string, Tap> {
    const newest = new Map<string, Tap>();
    for (const tap of disk.names(TAP_PREFIX).flatMap(read).sort(oldestFirst)) {
      const replaced = newest.get(placeOf(tap));
      if (replaced) disk.removeItem(nameOf(replaced));
      newest.set(placeOf(tap), tap);
    }
    return newest;
  }

  function reload(): Tap[] {
    const newest = newestOnDisk();
    const taken = store.getState().taps.filter((tap) => !newest.has(placeOf(tap)));
    const taps = [...newest.values()];
    known = new Map(taps.map((tap) => [nameOf(tap), tap]));
    store.setState({ taps });
    return taken;
  }

  function write(tap: Omit<Tap, 'order'>): void {
    const replaced = newestOnDisk().get(placeOf(tap));
    const next = { ...tap, order: Math.max(tap.time.wall, (replaced?.order ?? 0) + 1) };
    disk.setItem(nameOf(next), JSON.stringify(next));
  }

  function removeAllOf(owner: string): void {
    disk.names(`${TAP_PREFIX}${owner}.`).forEach((name) => disk.removeItem(name));
    reload();
  }

  return {
    store,
    reload,
    removeAllOf,
    stored: () => disk.flush(),
    add(tap) {
      write({ ...tap, id: `${tap.time.launch}-${++tapCount}` });
      reload();
      return disk.flush();
    },
    remove(tap) {
      disk.removeItem(nameOf(tap));
      reload();
    },
    adoptGuestTap(owner, now) {
      const tap = newestOnDisk().get(GUEST);
      if (!tap) return;
      const age = Math.max(Math.abs(now.wall - tap.time.wall), leastElapsed(tap.time, now));
      // It keeps its id, so two tabs that both adopt it write the same key.
      if (age < GUEST_TAP_LASTS_MS) write({ ...tap, owner });
      removeAllOf(GUEST);
    },
  };
}
