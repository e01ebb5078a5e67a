import type { Calendar, EditorTopic, EditorTopicPage } from '@opinion-spectrum/contract';
import { and, eq, gte, lt, ne, not, type SQL, sql } from 'drizzle-orm';

import { notFound } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { IS_PRIVATE, topics } from '../schema/topics';
import { readTopicPage, readTopics } from '../topics/topic-rows';

const EDITOR_PAGE = 20;

/** A topic, and the editor who is asking for it. */
export type TopicAccess = { editorId: string; topicId: string };

function openTo({ editorId, topicId }: TopicAccess): SQL {
  return sql`${eq(topics.id, topicId)} and (${eq(topics.authorId, editorId)} or not ${IS_PRIVATE})`;
}

/** Another editor's private draft is not found, just as an unknown id is not. */
export async function readEditorTopic(db: Db, access: TopicAccess): Promise<EditorTopic> {
  const [topic] = await readTopics(db, openTo(access));
  if (!topic) throw notFound('topic');
  return topic;
}

/** Holds off other edits and all reactions until the transaction ends. */
export async function lockEditorTopic(tx: Db, access: TopicAccess): Promise<EditorTopic> {
  // A statement of its own: one that waited for the lock would read the facts and opinions of before.
  await tx.select({ id: topics.id }).from(topics).where(openTo(access)).for('update');
  return readEditorTopic(tx, access);
}

/** An editor's own topics by when they were begun, or the team's by date. */
export function listEditorTopics(
  db: Db,
  editorId: string,
  { team, cursor }: { team?: boolean; cursor?: string },
): Promise<EditorTopicPage> {
  const page = { cursor, limit: EDITOR_PAGE };
  return team
    ? readTopicPage(db, { ...page, where: not(IS_PRIVATE), by: 'publishAt' })
    : readTopicPage(db, { ...page, where: eq(topics.authorId, editorId), by: 'createdAt' });
}

export async function readCalendar(db: Db, from: Date, to: Date): Promise<Calendar> {
  const rows = await db
    .select({
      id: topics.id,
      title: topics.title,
      publishAt: sql`${topics.publishAt}`.mapWith(topics.publishAt),
    })
    .from(topics)
    .where(and(ne(topics.state, 'draft'), gte(topics.publishAt, from), lt(topics.publishAt, to)))
    .orderBy(topics.publishAt, topics.id);
  return { topics: rows.map((row) => ({ ...row, publishAt: row.publishAt.toISOString() })) };
}
