import type { Calendar, EditorTopic } from '@opinion-spectrum/contract';
import { and, eq, gte, inArray, lt, ne, type SQL, sql } from 'drizzle-orm';

import { notFound, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { IS_PRIVATE, topics } from '../schema/topics';
import { readTopics } from '../topics/topic-rows';
import { blindText, recordSourceViews, waitsFor } from './blindness';

/** A topic, and the editor who is asking for it. */
export type TopicAccess = { editorId: string; topicId: string };

export function openTo({ editorId, topicId }: TopicAccess): SQL {
  return sql`${eq(topics.id, topicId)} and (${eq(topics.authorId, editorId)} or not ${IS_PRIVATE})`;
}

/** The ids of those that this editor is still blind to. The others are noted as seen. */
export async function withheldIds(
  db: Db,
  editorId: string,
  wanted: EditorTopic[],
): Promise<string[]> {
  const ids = wanted.filter(({ wasLive }) => !wasLive).map(({ id }) => id);
  if (ids.length === 0) return [];
  const isShown = sql`${inArray(topics.id, ids)} and not ${waitsFor(editorId)}`;
  const shownIds = await recordSourceViews(db, editorId, isShown);
  return ids.filter((id) => !shownIds.includes(id));
}

/**
 * Every call about one topic opens it here. Another editor's private draft is not found, just as an
 * unknown id is not, and one that waits for this editor's placement is refused.
 */
export async function readEditorTopic(db: Db, access: TopicAccess): Promise<EditorTopic> {
  const [topic] = await readTopics(db, openTo(access));
  if (!topic) throw notFound('topic');
  if ((await withheldIds(db, access.editorId, [topic])).length > 0) {
    throw new Refusal(403, 'review_waiting', 'This topic is waiting for you to place it blind.');
  }
  return topic;
}

/** Holds off other edits and all reactions until the transaction ends. */
export async function lockTopicRow(tx: Db, access: TopicAccess): Promise<void> {
  await tx.select({ id: topics.id }).from(topics).where(openTo(access)).for('update');
}

export async function lockEditorTopic(tx: Db, access: TopicAccess): Promise<EditorTopic> {
  // A statement of its own: one that waited for the lock would read the facts and opinions of before.
  await lockTopicRow(tx, access);
  return readEditorTopic(tx, access);
}

export async function readCalendar(
  db: Db,
  editorId: string,
  from: Date,
  to: Date,
): Promise<Calendar> {
  const rows = await db
    .select({
      id: topics.id,
      title: topics.title,
      publishAt: sql`${topics.publishAt}`.mapWith(topics.publishAt),
    })
    .from(topics)
    .where(and(ne(topics.state, 'draft'), gte(topics.publishAt, from), lt(topics.publishAt, to)))
    .orderBy(topics.publishAt, topics.id);
  const waiting = await readTopics(db, waitsFor(editorId));
  const shown = rows.map(({ id, title, publishAt }) => {
    const withheld = waiting.find((topic) => topic.id === id);
    return {
      id,
      title: withheld ? blindText(title, withheld) : title,
      publishAt: publishAt.toISOString(),
    };
  });
  return { topics: shown };
}
