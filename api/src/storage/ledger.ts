import { type Choice, CHOICES, POSITIONS } from '@opinion-spectrum/contract';
import type { Crowd } from '@opinion-spectrum/contract/rules';
import { type SQL, sql } from 'drizzle-orm';

/** One reader's reactions to one topic, by opinion id. */
export type Ballot = Map<string, { choice: Choice }>;

/** Null until the reader has reacted to all four opinions. */
function patternOf(ballot: Ballot): string | null {
  if (ballot.size < POSITIONS.length) return null;
  return [...ballot]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, { choice }]) => CHOICES.indexOf(choice))
    .join('');
}

/** The reverse of `patternOf` for a topic's counted patterns, with choices in the order of `opinionIds`. */
export function crowdIn(patterns: Record<string, number>, opinionIds: string[]): Crowd {
  const stored = opinionIds.toSorted();
  const places = opinionIds.map((id) => stored.indexOf(id));
  return Object.entries(patterns).map(([pattern, readers]) => ({
    choices: places.map((place) => CHOICES[Number(pattern[place])] as Choice),
    readers,
  }));
}

class Changes {
  private readonly rows = new Map<string, { id: string; key: string; change: number }>();

  add(id: string, key: string, change: number): void {
    const row = this.rows.get(id + key) ?? { id, key, change: 0 };
    row.change += change;
    this.rows.set(id + key, row);
  }

  toJson(): string {
    return JSON.stringify([...this.rows.values()].filter(({ change }) => change !== 0));
  }
}

export type LedgerValues = { tallies: string; patterns: string };

const movedRows = (name: keyof LedgerValues): SQL =>
  sql`json_to_recordset(${sql.placeholder(name)}::text::json) as moved(id uuid, key text, change int)`;

/** A `with` clause that applies a ledger's values, for the statement that changes the reactions. */
export const APPLY_LEDGER = sql`
  with moved_tallies as (
    insert into tallies (opinion_id, choice, count)
    select id, key::choice, change from ${movedRows('tallies')}
    on conflict (opinion_id, choice) do update set count = tallies.count + excluded.count
  ), moved_patterns as (
    insert into patterns (topic_id, pattern, readers)
    select id, key, change from ${movedRows('patterns')}
    on conflict (topic_id, pattern) do update set readers = patterns.readers + excluded.readers
  )`;

/**
 * Collects what changed ballots do to the tallies and patterns. Whoever applies it holds the row
 * locks of the topics concerned, which is what keeps both equal to a recount.
 */
export class Ledger {
  private readonly tallies = new Changes();
  private readonly patterns = new Changes();

  /** A change is the old ballot entered with -1, then the new one with +1. */
  enter(topicId: string, ballot: Ballot, sign: 1 | -1): void {
    for (const [opinionId, { choice }] of ballot) this.tallies.add(opinionId, choice, sign);
    const pattern = patternOf(ballot);
    if (pattern) this.patterns.add(topicId, pattern, sign);
  }

  values(): LedgerValues {
    return { tallies: this.tallies.toJson(), patterns: this.patterns.toJson() };
  }
}
