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
import { opinions } from '../schema/topics';
import { statement } from '../database/statement';

const deleteReactions = statement<CountChangeValues & { userId: string }>(
  'delete_reactions',
  sql`${APPLY_COUNT_CHANGES} delete from reactions where user_id = ${sql.placeholder('userId')}`,
);

const IS_FROM_NEW_ACCOUNT = sql<boolean>`
  ${reactions.createdAt} - ${users.createdAt} < ${`${NEW_ACCOUNT_MS} milliseconds`}::interval`;

/** Takes a reader out of every tally. The caller holds the locks of `lockReaderAndTopics`. */
export async function removeReaderReactions(tx: Db, userId: string): Promise<void> {
  const rows = await tx
    .select({ reaction: reactions, isFromNewAccount: IS_FROM_NEW_ACCOUNT })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(eq(reactions.userId, userId));

  const changes = new CountChanges();
  const choicesByTopic = new Map<string, ReaderChoices>();
  for (const { reaction, isFromNewAccount } of rows) {
    const choices: ReaderChoices = choicesByTopic.get(reaction.topicId) ?? new Map();
    choicesByTopic.set(reaction.topicId, choices.set(reaction.opinionId, reaction));
    if (isFromNewAccount) changes.countNewAccountReaction(reaction.topicId, -1);
  }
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
