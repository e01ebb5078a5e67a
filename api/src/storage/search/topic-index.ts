import { setImmediate as nextTurn } from 'node:timers/promises';

import type { EditorTopic, NoFields } from '@opinion-spectrum/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { AWAITS_INDEXING, topics } from '../schema/topics';
import { readTopics } from '../topics/topic-rows';
import { IN_TITLE } from './ranks';
import { storeSpellings } from './spellings';
import { wordsIn } from './words';

const TOPICS_PER_BATCH = 20;

function opinionTexts(opinion: EditorTopic['opinions'][number]): string[] {
  const { id, position, url, paywalled, headline, publication, byline, bullets, ...rest } = opinion;
  rest satisfies NoFields;
  return [headline, publication, byline ?? '', ...bullets];
}

function topicWords({ title, summary, facts, opinions }: EditorTopic): string[] {
  const texts = [
    title,
    summary,
    ...facts.map(({ text }) => text),
    ...opinions.flatMap(opinionTexts),
  ];
  return [...new Set(wordsIn(texts.join('\n'))), ...wordsIn(title).map((word) => IN_TITLE + word)];
}

/** Stores the words of a batch of new and edited live topics. True if more may be waiting. */
export async function indexBatch(db: Db): Promise<boolean> {
  const ids = db.select({ id: topics.id }).from(topics).where(AWAITS_INDEXING).orderBy(topics.id);
  const waiting = await readTopics(db, inArray(topics.id, ids.limit(TOPICS_PER_BATCH)));
  if (waiting.length === 0) return false;

  const batch = waiting.map((topic) => ({ ...topic, words: topicWords(topic) }));
  await storeSpellings(
    db,
    batch.flatMap(({ words }) => words),
  );
  for (const { id, revision, words } of batch) {
    await nextTurn();
    await db
      .update(topics)
      .set({
        searchWords: sql`array_to_tsvector(${sql.param(words)}::text[])`,
        indexedRevision: revision,
      })
      .where(and(eq(topics.id, id), eq(topics.revision, revision), AWAITS_INDEXING));
  }
  return true;
}
