import { type EditorTopic, HISTORY_SHOWN, type TopicChange } from '@opinion-spectrum/contract';
import { changedFields } from '@opinion-spectrum/contract/rules';
import { desc, eq } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { users } from '../schema/accounts';
import { topicChanges } from '../schema/editor';
import { readEditorTopic, type TopicAccess } from './editor-topics';

/** Notes what this editor has changed since `before`, and returns the topic as it is now. */
export async function recordChange(
  tx: Db,
  access: TopicAccess,
  before: EditorTopic,
): Promise<EditorTopic> {
  const after = await readEditorTopic(tx, access);
  const fields = changedFields(before, after);
  const state = after.state === before.state ? null : after.state;
  if (state || fields.length > 0) {
    await tx
      .insert(topicChanges)
      .values({ ...access, at: new Date(after.updatedAt), fields, state });
  }
  return after;
}

/** Newest first. */
export async function readHistory(db: Db, access: TopicAccess): Promise<TopicChange[]> {
  const { id } = await readEditorTopic(db, access);
  const { at, fields, state } = topicChanges;
  const rows = await db
    .select({ at, editor: users.email, fields, state })
    .from(topicChanges)
    .leftJoin(users, eq(users.id, topicChanges.editorId))
    .where(eq(topicChanges.topicId, id))
    .orderBy(desc(topicChanges.id))
    .limit(HISTORY_SHOWN);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
