import type { EditorTopic, Topic } from '@opinion-spectrum/contract';
import { factSchema, idSchema, opinionSchema } from '@opinion-spectrum/contract/schemas';
import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import type { Db } from '../database/driver';
import { facts, opinions, topics } from '../schema/topics';

/** A row as JSON with the contract's fields. One that has no column fails to compile. */
function jsonOf<Field extends string>(
  fields: Field[],
  table: Record<NoInfer<Field>, PgColumn>,
): SQL {
  const pairs = fields.map((field) => `'${field}', part."${table[field].name}"`);
  return sql.raw(`json_build_object(${pairs.join(', ')})`);
}

/** Facts and opinions come in the topic's own statement, so an edit is seen whole or not at all. */
const COLUMNS = {
  id: topics.id,
  title: topics.title,
  category: topics.category,
  summary: topics.summary,
  picture: topics.picture,
  publishAt: topics.publishAt,
  state: topics.state,
  leftLabel: topics.leftLabel,
  rightLabel: topics.rightLabel,
  corrections: topics.corrections,
  review: topics.review,
  updatedAt: topics.updatedAt,
  revision: topics.revision,
  wasLive: topics.wasLive,
  createdAt: topics.createdAt,
  facts: sql<EditorTopic['facts']>`(
    select coalesce(json_agg(${jsonOf(factSchema.keyof().options, facts)} order by part."order"), '[]')
    from facts part where part.topic_id = topics.id
  )`,
  opinions: sql<EditorTopic['opinions']>`(
    select coalesce(json_agg(${jsonOf(opinionSchema.keyof().options, opinions)} order by part.slot), '[]')
    from opinions part where part.topic_id = topics.id
  )`,
};

type TopicRow = Omit<
  EditorTopic,
  'publishAt' | 'placement' | 'correction' | 'correctedAt' | 'updatedAt'
> &
  Pick<typeof topics.$inferSelect, 'publishAt' | 'updatedAt' | 'createdAt'>;

function toEditorTopic({ createdAt, ...row }: TopicRow): EditorTopic {
  const newestNote = row.corrections.at(-1);
  return {
    ...row,
    publishAt: row.publishAt?.toISOString() ?? null,
    placement: row.review === 'agreed' || row.review === 'settled' ? row.review : null,
    correction: newestNote?.text ?? null,
    correctedAt: newestNote?.at ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Only for a topic that meets the publishing rules, as every live one does. */
export function toReaderTopic({ revision, wasLive, review, ...topic }: EditorTopic): Topic {
  const live = topic as Topic;
  return { ...live, opinions: live.opinions.toSorted((a, b) => a.position - b.position) };
}

export async function readTopics(db: Db, where: SQL | undefined): Promise<EditorTopic[]> {
  return (await db.select(COLUMNS).from(topics).where(where)).map(toEditorTopic);
}

const LAST_MOMENT = Date.UTC(10_000, 0) - 1;
export const placeSchema = z.tuple([z.int().min(0).max(LAST_MOMENT), idSchema]);

function beyond(cursor: string): SQL {
  const [time, id] = decodeCursor(cursor, placeSchema);
  return sql`(${topics.publishAt}, ${topics.id}) < (${new Date(time).toISOString()}::timestamptz, ${id}::uuid)`;
}

type PageRequest = { where: SQL; cursor?: string; limit: number };

/** Newest first. The id breaks ties, so a cursor names one exact place whatever is added later. */
export async function readTopicPage(
  db: Db,
  { where, cursor, limit }: PageRequest,
): Promise<{ topics: EditorTopic[]; nextCursor: string | null }> {
  const rows = await db
    .select(COLUMNS)
    .from(topics)
    .where(cursor ? sql`${where} and ${beyond(cursor)}` : where)
    .orderBy(desc(topics.publishAt), desc(topics.id))
    .limit(limit + 1);
  const { page, nextCursor } = cutPage(rows, limit, (row) => [
    row.publishAt?.getTime() ?? null,
    row.id,
  ]);
  return { topics: page.map(toEditorTopic), nextCursor };
}
