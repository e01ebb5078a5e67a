import { and, eq, exists, inArray, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import {
  APPLY_COUNT_CHANGES,
  type ReaderChoices,
  CountChanges,
  type CountChangeValues,
} from './count-changes';
import { patterns, reactions, tallies } from '../schema/reactions';
import { opinions, topics } from '../schema/topics';
import { statement } from '../database/statement';

const deleteReactions = statement<CountChangeValues & { userId: string }>(
  'delete_reactions',
  sql`${APPLY_COUNT_CHANGES} delete from reactions where user_id = ${sql.placeholder('userId')}`,
);

/** Takes a reader out of every tally. The caller holds the user's row lock, so no new reaction can arrive. */
export async function removeReaderReactions(tx: Db, userId: string): Promise<void> {
  const own = eq(reactions.userId, userId);
  await tx
    .select({ id: topics.id })
    .from(topics)
    .where(inArray(topics.id, tx.select({ id: reactions.topicId }).from(reactions).where(own)))
    .orderBy(topics.id)
    .for('no key update');

  const choicesByTopic = new Map<string, ReaderChoices>();
  for (const reaction of await tx.select().from(reactions).where(own)) {
    const choices: ReaderChoices = choicesByTopic.get(reaction.topicId) ?? new Map();
    choicesByTopic.set(reaction.topicId, choices.set(reaction.opinionId, reaction));
  }
  const changes = new CountChanges();
  for (const [topicId, choices] of choicesByTopic) changes.remove(topicId, choices);
  await deleteReactions(tx, { ...changes.values(), userId });
}

/** Those of these opinions that anyone has reacted to. */
export async function opinionsWithReactions(tx: Db, opinionIds: string[]): Promise<string[]> {
  const reactionsToIt = tx.select().from(reactions).where(eq(reactions.opinionId, opinions.id));
  const rows = await tx
    .select({ id: opinions.id })
    .from(opinions)
    .where(and(inArray(opinions.id, opinionIds), exists(reactionsToIt)));
  return rows.map(({ id }) => id);
}

/** Empties these opinions' tallies. The caller holds the topic's row lock. */
export async function discardReactions(
  tx: Db,
  topicId: string,
  opinionIds: string[],
): Promise<void> {
  if (opinionIds.length === 0) return;
  await tx.delete(reactions).where(inArray(reactions.opinionId, opinionIds));
  await tx.delete(tallies).where(inArray(tallies.opinionId, opinionIds));
  // Nobody has reacted to all four any more.
  await tx.delete(patterns).where(eq(patterns.topicId, topicId));
}
