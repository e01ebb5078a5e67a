import { type EditorTopic, siteOf, withoutSources } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';

/** Topics that wait for a second placement which this editor can still make blind. */
export function waitsFor(editorId: string): SQL<boolean> {
  return sql`(topics.review is not null and topics.review = 'waiting'
    and topics.author_id <> ${editorId}
    and not exists (select from source_views where topic_id = topics.id and editor_id = ${editorId}))`;
}

/** Must come before a colleague is sent the sources or positions of these topics. */
export async function recordSourceViews(db: Db, editorId: string, where: SQL): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    with shown as (select id, author_id from topics where ${where} order by id for key share),
    recorded as (
      insert into source_views (topic_id, editor_id)
      select id, ${editorId}::uuid from shown where author_id <> ${editorId}
      on conflict do nothing
    )
    select id from shown`);
  return rows.map(({ id }) => id);
}

/** The text without the names or the sites of the topic's sources. */
export function blindText(text: string, { opinions }: EditorTopic): string {
  const sites = opinions.map(({ url }) => siteOf(url)).filter(Boolean);
  const withoutLinks = text.replace(/\S+/g, (word) =>
    sites.some((site) => word.toLowerCase().includes(site)) ? '[link]' : word,
  );
  return withoutSources(withoutLinks, opinions);
}

/** All that a list may tell an editor for whom the topic waits. */
export function blindTopic(topic: EditorTopic): EditorTopic {
  const { id, category, publishAt, state, updatedAt, revision, wasLive, review } = topic;
  return {
    ...{ id, category, publishAt, state, updatedAt, revision, wasLive, review },
    title: blindText(topic.title, topic),
    leftLabel: topic.leftLabel && blindText(topic.leftLabel, topic),
    rightLabel: topic.rightLabel && blindText(topic.rightLabel, topic),
    summary: '',
    picture: null,
    placement: null,
    correction: null,
    correctedAt: null,
    corrections: [],
    facts: [],
    opinions: [],
  };
}
