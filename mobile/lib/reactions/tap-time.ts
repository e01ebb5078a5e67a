import { SECOND_MS } from '@opinion-spectrum/contract';

/**
 * A moment as the device sees it. Neither clock is enough alone: `wall` may be wrong or get changed,
 * while `uptime` never jumps but stops during sleep and starts again with each launch.
 */
export type Moment = { wall: number; uptime: number; launch: string };

/** A moment by which the server's clock had reached `server`. */
export type ServerMoment = Moment & { server: number };

export type TapTime = Moment & {
  /** The tap on the server's clock, if the wall clock had been left alone since the last contact. */
  estimate: number | null;
  /** A time on the server's clock that had certainly passed. */
  notBefore: number;
};

/** How far two clocks may disagree before one counts as changed. */
const TOLERANCE_MS = SECOND_MS;

/** The least time that can have passed between two moments. */
export function leastElapsed(from: Moment, to: Moment): number {
  return from.launch === to.launch ? to.uptime - from.uptime : 0;
}

/** True if the device has not restarted, slept or had its clock changed in between. */
export function isClockContinuous(from: Moment, to: Moment): boolean {
  const drift = to.wall - from.wall - leastElapsed(from, to);
  return from.launch === to.launch && Math.abs(drift) < TOLERANCE_MS;
}

/** `lastSent` is the latest time this device gave an earlier tap, which this one must follow. */
export function timeTap(now: Moment, contact: ServerMoment | null, lastSent: number): TapTime {
  const sinceContact = contact ? contact.server + leastElapsed(contact, now) : 0;
  return {
    ...now,
    estimate: contact && contact.server + (now.wall - contact.wall),
    notBefore: Math.max(sinceContact, lastSent + 1),
  };
}

/**
 * When a tap happened on the server's clock. The wall clock gives two answers: counting on from the
 * contact before the tap, and counting back from now. They differ only if it was changed, and then
 * the wrong one lies either in the future or before the right one, so the latest possible one wins.
 */
export function serverTimeOf(tap: TapTime, now: ServerMoment): number {
  const latest = now.server - leastElapsed(tap, now);
  const countedBack = now.server - (now.wall - tap.wall);
  const possible = [countedBack, tap.estimate ?? countedBack].filter(
    (time) => time <= latest + TOLERANCE_MS,
  );
  const best = possible.length > 0 ? Math.min(Math.max(...possible), latest) : latest;
  return Math.floor(Math.max(best, tap.notBefore));
}
