import { MINUTE_MS, SECOND_MS } from '@opinion-spectrum/contract';

import type { Clock } from '../lib/clock';

const BACKOFF_MS = { first: 5 * SECOND_MS, longest: 5 * MINUTE_MS };
export const FULL_SPEED_AFTER_MS = 2 * MINUTE_MS;

export const backoffMs = (failures: number): number =>
  Math.min(BACKOFF_MS.first * 2 ** (failures - 1), BACKOFF_MS.longest);

/** Pauses the newsletter and halves its senders each time the relay is busy or out of reach. */
export class Throttle {
  private halvings = 0;
  private pausesInARow = 0;
  private pausedUntil = 0;

  constructor(
    private readonly senders: number,
    private readonly clock: Clock,
  ) {}

  /** How many senders may work now. */
  allowed(): number {
    const sincePause = this.clock().getTime() - this.pausedUntil;
    if (sincePause >= FULL_SPEED_AFTER_MS) this.halvings = 0;
    return sincePause < 0 ? 0 : Math.max(1, Math.floor(this.senders / 2 ** this.halvings));
  }

  slowDown(): void {
    // Senders that were turned away together count once.
    if (this.allowed() === 0) return;
    this.halvings += 1;
    this.pausesInARow += 1;
    this.pausedUntil = this.clock().getTime() + backoffMs(this.pausesInARow);
  }

  noteAccepted(): void {
    this.pausesInARow = 0;
  }
}
