import { type Choice, MINUTE_MS, type Position } from '@opinion-spectrum/contract';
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
  /** Where it was made, for messages once the topic has changed. Release 0.1.0 did not save this. */
  seen?: { title: string; position: Position };
};

export type NewTap = Omit<Tap, 'id' | 'order'>;

export type QueueState = {
  /** Each owner's newest tap on each opinion, oldest first. */
  taps: Tap[];
};

export type TapQueue = {
  store: StoreApi<QueueState>;
  add(tap: NewTap): Tap;
  /** The copy keeps its id, so two tabs that both make it write the same key. */
  copyTo(owner: string, tap: Tap): void;
  remove(tap: Tap): void;
  removeAllOf(owner: string): void;
  /** Catches up with the disk, and returns the taps that another browser tab took off it. */
  reload(): Tap[];
  /** Resolves once every tap is stored: false if the device refused one. */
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

/** Whether a guest's tap has waited too long for its sign-in, by either of the device's clocks. */
export function hasLapsed({ time }: Tap, now: Moment): boolean {
  return Math.max(Math.abs(now.wall - time.wall), leastElapsed(time, now)) >= GUEST_TAP_LASTS_MS;
}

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

  function write(tap: Omit<Tap, 'order'>): Tap {
    const replaced = newestOnDisk().get(placeOf(tap));
    const next = { ...tap, order: Math.max(tap.time.wall, (replaced?.order ?? 0) + 1) };
    disk.setItem(nameOf(next), JSON.stringify(next));
    reload();
    return next;
  }

  return {
    store,
    reload,
    stored: () => disk.flush(),
    add: (tap) => write({ ...tap, id: `${tap.time.launch}-${++tapCount}` }),
    copyTo: (owner, tap) => void write({ ...tap, owner }),
    remove(tap) {
      disk.removeItem(nameOf(tap));
      reload();
    },
    removeAllOf(owner) {
      disk.names(`${TAP_PREFIX}${owner}.`).forEach((name) => disk.removeItem(name));
      reload();
    },
  };
}
