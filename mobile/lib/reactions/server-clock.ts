import { MINUTE_MS } from '@opinion-spectrum/contract';
import type { StoreApi } from 'zustand';

import {
  leastElapsed,
  type Moment,
  isClockContinuous,
  type ServerMoment,
  serverTimeOf,
  type TapTime,
  timeTap,
} from './tap-time';

export type ClockMemory = { contact: ServerMoment | null; lastSent: number };

export type ServerClock = {
  /** The server's time, asked for only when the last answer can't be trusted. */
  now(): Promise<ServerMoment>;
  timeTap(): TapTime;
  /** The time to send with a tap, the same on each retry. Every new tap gets a later one. */
  stamp(tap: TapTime, now: ServerMoment): number;
};

type ClockParts = {
  readDevice: () => Moment;
  askServer: () => Promise<number>;
  /** Survives a restart, for taps that are made before the server can be reached again. */
  memory: Pick<StoreApi<ClockMemory>, 'getState' | 'setState'>;
};

const TRUSTED_FOR_MS = 30 * MINUTE_MS;

/** A time can be off by as long as its request took, so a slower answer is not reused. */
const PROMPT_ANSWER_MS = 400;

export function createServerClock({ readDevice, askServer, memory }: ClockParts): ServerClock {
  let trusted: ServerMoment | null = null;
  let asking: Promise<ServerMoment> | null = null;
  const stamps = new WeakMap<TapTime, number>();

  async function ask(): Promise<ServerMoment> {
    const asked = readDevice();
    const contact = { server: await askServer(), ...readDevice() };
    // The device may have slept between the answer's arrival and now.
    if (!isClockContinuous(asked, contact)) return ask();
    trusted = leastElapsed(asked, contact) <= PROMPT_ANSWER_MS ? contact : null;
    // If the server's own clock was put back, times from its future must not linger here.
    memory.setState(({ lastSent }) => ({ contact, lastSent: Math.min(lastSent, contact.server) }));
    return contact;
  }

  return {
    async now() {
      const now = readDevice();
      if (
        trusted &&
        isClockContinuous(trusted, now) &&
        leastElapsed(trusted, now) < TRUSTED_FOR_MS
      ) {
        return { ...now, server: trusted.server + leastElapsed(trusted, now) };
      }
      return (asking ??= ask().finally(() => (asking = null)));
    },
    timeTap() {
      const { contact, lastSent } = memory.getState();
      return timeTap(readDevice(), trusted ?? contact, lastSent);
    },
    stamp(tap, now) {
      const time = stamps.get(tap) ?? serverTimeOf(tap, now);
      stamps.set(tap, time);
      memory.setState(({ lastSent }) => ({ lastSent: Math.max(lastSent, time) }));
      return time;
    },
  };
}
