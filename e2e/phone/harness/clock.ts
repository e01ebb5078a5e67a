import { setImmediate } from 'node:timers/promises';

export const FRAME_MS = 16;
/** A long wait is covered in about this many frames. */
const MOST_FRAMES = 500;

type Timer = { at: number; run: () => void; everyMs?: number };

/** The phone's time. It moves only when told to, so a busy machine changes no result. */
export class Clock {
  now: number;
  private readonly timers = new Map<number, Timer>();
  private readonly pending = new Set<Promise<unknown>>();
  private lastId = 0;

  constructor(
    startAt: Date,
    private readonly onError: (error: unknown) => void,
  ) {
    this.now = startAt.getTime();
  }

  after(ms: number, run: () => void, everyMs?: number): number {
    this.timers.set(++this.lastId, { at: this.now + ms, run, everyMs });
    return this.lastId;
  }

  cancel(id: number): void {
    this.timers.delete(id);
  }

  cancelAll(): void {
    this.timers.clear();
  }

  /** Time stands still until this real work has ended. */
  waitFor(work: Promise<unknown>): void {
    const tracked = work.catch(this.onError).finally(() => this.pending.delete(tracked));
    this.pending.add(tracked);
  }

  async advance(ms: number): Promise<void> {
    const end = this.now + ms;
    const step = Math.max(FRAME_MS, Math.ceil(ms / MOST_FRAMES));
    await this.runDue();
    while (this.now < end) {
      this.now = Math.min(end, this.now + step);
      await this.runDue();
    }
  }

  private async runDue(): Promise<void> {
    await setImmediate();
    await Promise.all(this.pending);
    // A Map's iterator also visits the timers that are added on the way.
    for (const [id, timer] of this.timers) {
      if (timer.at > this.now) continue;
      if (timer.everyMs) timer.at = this.now + timer.everyMs;
      else this.timers.delete(id);
      try {
        timer.run();
      } catch (error) {
        this.onError(error);
      }
      await setImmediate();
    }
  }
}
