import type { EditorTopicPage } from '@opinion-spectrum/contract';
import { and, desc, eq, inArray, not, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import type { Db } from '../database/driver';
import { withActivity } from '../results/activity';
import { users } from '../schema/accounts';
import { DRAFT_RANK, IS_PRIVATE, LISTED_AT, topics } from '../schema/topics';
import { placeSchema, readTopics } from '../topics/topic-rows';
import { blindTopic } from './blindness';
import { withheldIds } from './editor-topics';

const EDITOR_PAGE = 20;

const DATE = sql`${LISTED_AT}`.mapWith(topics.createdAt);

const rankedPlaceSchema = z.tuple([z.literal([0, 1]), ...placeSchema.def.items]);

function beyond(cursor: string): SQL {
  const [rank, time, id] = decodeCursor(cursor, rankedPlaceSchema);
  const date = new Date(time).toISOString();
  return sql`(${DRAFT_RANK}, ${DATE}, ${topics.id}) < (${rank}::int, ${date}::timestamptz, ${id}::uuid)`;
}

/** An editor's own topics or the team's: drafts first, and within each part the latest date first. */
export async function listEditorTopics(
  db: Db,
  editorId: string,
  { team, cursor }: { team?: boolean; cursor?: string },
): Promise<EditorTopicPage> {
  const isListed = team ? not(IS_PRIVATE) : eq(topics.authorId, editorId);
  const rows = await db
    .select({ id: topics.id, rank: DRAFT_RANK, date: DATE, author: users.email })
    .from(topics)
    .innerJoin(users, eq(users.id, topics.authorId))
    .where(and(isListed, cursor ? beyond(cursor) : undefined))
    .orderBy(desc(DRAFT_RANK), desc(DATE), desc(topics.id))
    .limit(EDITOR_PAGE + 1);
  const { page, nextCursor } = cutPage(rows, EDITOR_PAGE, ({ rank, date, id }) => [
    rank,
    date.getTime(),
    id,
  ]);

  const ids = page.map(({ id }) => id);
  const found = await readTopics(db, inArray(topics.id, ids));
  const withheld = team ? await withheldIds(db, editorId, found) : [];
  const shown = page.flatMap(({ id, author }) => {
    const topic = found.find((other) => other.id === id);
    return topic ? { ...(withheld.includes(id) ? blindTopic(topic) : topic), author } : [];
  });
  return { topics: await withActivity(db, editorId, shown), nextCursor };
}
