import { randomUUID } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';

import { SIGNAL_CHANNEL, type SignalListener } from './driver';

export type SignalKind = 'topic' | 'account' | 'sources' | 'articles' | 'mail' | 'publication';
export type Signal = { kind: SignalKind; id: string };

/** Gets the id of what changed, or null when anything of that kind may have. */
export type Watcher = (id: string | null) => void;

/** Tells every cache, in this process and in others, what a committed write has outdated. */
export class Signals implements SignalListener {
  private readonly origin = randomUUID();
  private readonly watchers: { kind: SignalKind; watcher: Watcher }[] = [];

  watch(kind: SignalKind, watcher: Watcher): void {
    this.watchers.push({ kind, watcher });
  }

  /** PostgreSQL delivers this to the other instances when its transaction commits. */
  statementFor(signals: Signal[]): SQL {
    const payloads = signals.map((signal) => JSON.stringify({ ...signal, origin: this.origin }));
    return sql`select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`;
  }

  deliver(signal: Signal): void {
    for (const { kind, watcher } of this.watchers) if (kind === signal.kind) watcher(signal.id);
  }

  onSignal = (payload: string): void => {
    const signal: Signal & { origin: string } = JSON.parse(payload);
    if (signal.origin !== this.origin) this.deliver(signal);
  };

  onGap = (): void => {
    for (const { watcher } of this.watchers) watcher(null);
  };
}
