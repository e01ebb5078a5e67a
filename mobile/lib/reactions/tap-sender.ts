import {
  DAY_MS,
  type ReactionRequest,
  type ReactionResult,
  SECOND_MS,
} from '@opinion-spectrum/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { ApiError, hasStatus, needsAddressProof } from '@/lib/api/api-error';
import type { ServerClock } from './server-clock';
import type { Tap, TapQueue } from './tap-queue';

export type DropReason = 'replaced' | 'expired' | 'refused';

export type SenderParts = {
  queue: TapQueue;
  clock: ServerClock;
  queryClient: QueryClient;
  signedInId: () => string | undefined;
  put: (tap: Tap, request: ReactionRequest) => Promise<ReactionResult>;
  /** Called before the tap leaves the queue, so that the choice never goes missing from view. */
  onAccepted: (tap: Tap, result: ReactionResult) => void;
  /** Called each time the server says that the tap's topic is withdrawn. */
  onHeld: (tap: Tap) => void;
  /** Called each time the server says that the account must prove its address first. */
  onUnproven: (tap: Tap) => void;
  onDropped: (tap: Tap, reason: DropReason) => void;
};

export type TapSender = {
  /** Brings the requests in line with the queue and the signed-in account. */
  update(): void;
  /** Sends these again without waiting for their next retry. */
  retryNow(taps: Tap[]): void;
  stop(): void;
};

export const MOST_IN_FLIGHT = 4;
const WITHDRAWN_WAIT_MS = 7 * DAY_MS;

function retryDelay(failures: number): number {
  // The jitter keeps every reader from returning at once after an outage.
  return Math.min(SECOND_MS * 2 ** failures, 30 * SECOND_MS) * (1 - Math.random() / 4);
}

/** Only our own server's error drops a tap. A proxy's 404 page does not. */
function dropReason(error: unknown, ageMs: number): DropReason | null {
  if (!(error instanceof ApiError) || error.code === 'unknown') return null;
  if (error.status === 404) return 'replaced';
  if (error.status === 409) return ageMs >= WITHDRAWN_WAIT_MS ? 'expired' : null;
  return error.status === 422 ? 'refused' : null;
}

const sendKey = (tap: Tap): QueryKey => ['sending', tap.owner, tap.id];

/** Sends the signed-in account's taps, each retried on its own so that none blocks another. */
export function startTapSender(parts: SenderParts): TapSender {
  const { queue, clock, queryClient } = parts;
  const running = new Set<Tap>();
  const inFlight = new Map<string, Promise<unknown>>();
  const pauses = new Map<string, Promise<void>>();
  let isStopped = false;

  const dueTaps = (): Tap[] =>
    isStopped ? [] : queue.store.getState().taps.filter((tap) => tap.owner === parts.signedInId());

  /** The server's limit is for the account, so `Retry-After` pauses all of its taps. */
  function pause(owner: string, waitMs: number): void {
    const wait = new Promise((resolve) => setTimeout(resolve, waitMs));
    const both = Promise.all([pauses.get(owner), wait]).then(() => {
      if (pauses.get(owner) === both) pauses.delete(owner);
    });
    pauses.set(owner, both);
  }

  function obstacleTo(tap: Tap): Promise<unknown> | undefined {
    if (inFlight.size >= MOST_IN_FLIGHT) return Promise.race(inFlight.values());
    return pauses.get(tap.owner) ?? inFlight.get(tap.opinionId);
  }

  async function deliver(tap: Tap): Promise<void> {
    await queue.stored();
    // Lets the screen show the choice before the work of sending it.
    await new Promise((resolve) => setTimeout(resolve));
    const now = await clock.now();
    if (!running.has(tap)) return;
    const chosenAt = clock.stamp(tap.time, now);
    try {
      const request = { choice: tap.choice, chosenAt: new Date(chosenAt).toISOString() };
      parts.onAccepted(tap, await parts.put(tap, request));
    } catch (error) {
      // The tap stays queued, so its account gets the refusal when it next signs in.
      if (tap.owner !== parts.signedInId()) throw error;
      const reason = dropReason(error, now.server - chosenAt);
      if (!reason) {
        if (hasStatus(error, 409)) parts.onHeld(tap);
        if (needsAddressProof(error)) parts.onUnproven(tap);
        throw error;
      }
      parts.onDropped(tap, reason);
    }
    queue.remove(tap);
  }

  async function attempt(tap: Tap): Promise<null> {
    for (let obstacle = obstacleTo(tap); obstacle; obstacle = obstacleTo(tap)) await obstacle;
    if (!running.has(tap)) return null;
    const delivery = deliver(tap)
      .catch((error: unknown) => {
        if (error instanceof ApiError && error.retryAfterMs) pause(tap.owner, error.retryAfterMs);
        throw error;
      })
      .finally(() => inFlight.delete(tap.opinionId));
    inFlight.set(tap.opinionId, Promise.allSettled([delivery]));
    await delivery;
    return null;
  }

  // A query, not a mutation: React Query refreshes nothing after a reconnect until every paused
  // mutation has ended, which for a withdrawn topic takes a week. A query can also be cancelled.
  function start(tap: Tap): void {
    running.add(tap);
    queryClient
      .query({ queryKey: sendKey(tap), queryFn: () => attempt(tap), retry: true, retryDelay })
      // With endless retries, only `cancel` makes this reject.
      .catch(() => undefined);
  }

  function cancel(tap: Tap): void {
    running.delete(tap);
    queryClient.removeQueries({ queryKey: sendKey(tap) });
  }

  function update(): void {
    const due = new Set(dueTaps());
    for (const tap of running) if (!due.has(tap)) cancel(tap);
    for (const tap of due) if (!running.has(tap)) start(tap);
  }

  const stopWatching = queue.store.subscribe(update);
  update();

  return {
    update,
    retryNow(taps) {
      taps.forEach(cancel);
      update();
    },
    stop() {
      isStopped = true;
      stopWatching();
      update();
    },
  };
}
