import { and, eq, exists, inArray, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import {
  APPLY_COUNT_CHANGES,
  type ReaderChoices,
  CountChanges,
  type CountChangeValues,
  NEW_ACCOUNT_MS,
} from './count-changes';
import { users } from '../schema/accounts';
import { patterns, reactions, tallies } from '../schema/reactions';
import { opinions, topics } from '../schema/topics';
import { statement } from '../database/statement';
import type { Storage } from '../storage';

export const TOPICS_PER_TURN = 100;

const deleteReactions = statement<CountChangeValues & { userId: string; topicIds: string[] }>(
  'delete_reactions',
  sql`${APPLY_COUNT_CHANGES} delete from reactions
    where user_id = ${sql.placeholder('userId')} and topic_id = any(${sql.placeholder('topicIds')}::uuid[])`,
);

const IS_FROM_NEW_ACCOUNT = sql<boolean>`
  ${reactions.createdAt} - ${users.createdAt} < ${`${NEW_ACCOUNT_MS} milliseconds`}::interval`;

/** Takes a reader out of the tallies of some topics. True if more may be left. */
async function removeSomeReactions(tx: Db, userId: string): Promise<boolean> {
  const next = tx
    .selectDistinct({ id: reactions.topicId })
    .from(reactions)
    .where(eq(reactions.userId, userId))
    .orderBy(reactions.topicId)
    .limit(TOPICS_PER_TURN);
  const locked = await tx
    .select({ id: topics.id })
    .from(topics)
    .where(inArray(topics.id, next))
    .orderBy(topics.id)
    .for('no key update');
  const topicIds = locked.map(({ id }) => id);
  const rows = await tx
    .select({ reaction: reactions, isFromNewAccount: IS_FROM_NEW_ACCOUNT })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(and(eq(reactions.userId, userId), inArray(reactions.topicId, topicIds)));

  const changes = new CountChanges();
  const choicesByTopic = new Map<string, ReaderChoices>();
  for (const { reaction, isFromNewAccount } of rows) {
    const choices: ReaderChoices = choicesByTopic.get(reaction.topicId) ?? new Map();
    choicesByTopic.set(reaction.topicId, choices.set(reaction.opinionId, reaction));
    if (isFromNewAccount) changes.countNewAccountReaction(reaction.topicId, -1);
  }
  for (const [topicId, choices] of choicesByTopic) changes.remove(topicId, choices);
  await deleteReactions(tx, { ...changes.values(), userId, topicIds });
  return topicIds.length === TOPICS_PER_TURN;
}

/** For a deleted reader. Short transactions let other readers' reactions in between. */
export async function removeReaderReactions(storage: Storage, userId: string): Promise<void> {
  while (await storage.write((tx) => removeSomeReactions(tx, userId)));
}

/** Finishes the removals that a crash or an outage cut short. */
export async function removeDeletedReadersReactions(storage: Storage): Promise<void> {
  const { db } = storage;
  const theirReactions = db.select().from(reactions).where(eq(reactions.userId, users.id));
  const readers = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.deleted, true), exists(theirReactions)));
  for (const { id } of readers) await removeReaderReactions(storage, id);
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
  await recountTurnout(tx, topicId);
}

async function recountTurnout(tx: Db, topicId: string): Promise<void> {
  await tx.execute(sql`
    update turnout set count = case measure when 'readers' then readers else from_new_accounts end
    from (
      select count(distinct user_id) as readers,
        count(*) filter (where ${IS_FROM_NEW_ACCOUNT}) as from_new_accounts
      from reactions join users on users.id = user_id
      where opinion_id = any(array(select id from opinions where topic_id = ${topicId}))
    ) counted where topic_id = ${topicId}`);
}
