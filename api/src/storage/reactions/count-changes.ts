import { type Choice, CHOICES, DAY_MS, POSITIONS } from '@opinion-spectrum/contract';
import type { Crowd } from '@opinion-spectrum/contract/rules';
import { type SQL, sql } from 'drizzle-orm';

import type { TurnoutMeasure } from '../schema/reactions';

/** One reader's reactions to one topic, by opinion id. */
export type ReaderChoices = Map<string, { choice: Choice }>;

/** A reaction is a new account's if it was first made within this time of the sign-up. */
export const NEW_ACCOUNT_MS = DAY_MS;

/** Null until the reader has reacted to all four opinions. */
function patternOf(choices: ReaderChoices): string | null {
  if (choices.size < POSITIONS.length) return null;
  let pattern = '';
  for (const id of [...choices.keys()].sort())
    pattern += CHOICES.indexOf(choices.get(id)?.choice as Choice);
  return pattern;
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

class Deltas<Key extends string = string> {
  private readonly byId = new Map<string, Map<string, number>>();

  add(id: string, key: Key | null | undefined, change: number): void {
    if (!key) return;
    const changes = this.byId.get(id) ?? new Map<string, number>();
    this.byId.set(id, changes.set(key, (changes.get(key) ?? 0) + change));
  }

  toJson(): string {
    const rows = [...this.byId].flatMap(([id, changes]) =>
      [...changes].map(([key, change]) => ({ id, key, change })),
    );
    return JSON.stringify(rows.filter(({ change }) => change !== 0));
  }
}

export type CountChangeValues = { tallies: string; patterns: string; turnout: string };

const movedRows = (name: keyof CountChangeValues): SQL =>
  sql`json_to_recordset(${sql.placeholder(name)}::text::json) as moved(id uuid, key text, change int)`;

/** A `with` clause that applies `CountChanges`, for the statement that changes the reactions. */
export const APPLY_COUNT_CHANGES = sql`
  with moved_tallies as (
    insert into tallies (opinion_id, choice, count)
    select id, key::choice, change from ${movedRows('tallies')}
    on conflict (opinion_id, choice) do update set count = tallies.count + excluded.count
  ), moved_patterns as (
    insert into patterns (topic_id, pattern, readers)
    select id, key, change from ${movedRows('patterns')}
    on conflict (topic_id, pattern) do update set readers = patterns.readers + excluded.readers
  ), moved_turnout as (
    insert into turnout (topic_id, measure, count)
    select id, key, change from ${movedRows('turnout')}
    on conflict (topic_id, measure) do update set count = turnout.count + excluded.count
  )`;

/**
 * Collects what changed reactions do to the tallies, patterns and turnout. Whoever applies it holds
 * the row locks of the topics concerned, which is what keeps them equal to a recount.
 */
export class CountChanges {
  private readonly tallies = new Deltas();
  private readonly patterns = new Deltas();
  private readonly turnout = new Deltas<TurnoutMeasure>();

  /** Adds a choice to the reader's, in place of any earlier one for that opinion. */
  choose(
    topicId: string,
    choices: ReaderChoices,
    chosen: { opinionId: string; choice: Choice },
  ): void {
    const { opinionId, choice } = chosen;
    if (choices.size === 0) this.turnout.add(topicId, 'readers', 1);
    this.tallies.add(opinionId, choices.get(opinionId)?.choice, -1);
    this.tallies.add(opinionId, choice, 1);
    this.patterns.add(topicId, patternOf(choices), -1);
    this.patterns.add(topicId, patternOf(choices.set(opinionId, chosen)), 1);
  }

  remove(topicId: string, choices: ReaderChoices): void {
    for (const [opinionId, { choice }] of choices) this.tallies.add(opinionId, choice, -1);
    this.patterns.add(topicId, patternOf(choices), -1);
    this.turnout.add(topicId, 'readers', -1);
  }

  countNewAccountReaction(topicId: string, change: 1 | -1): void {
    this.turnout.add(topicId, 'new_account_reactions', change);
  }

  values(): CountChangeValues {
    return {
      tallies: this.tallies.toJson(),
      patterns: this.patterns.toJson(),
      turnout: this.turnout.toJson(),
    };
  }
}
