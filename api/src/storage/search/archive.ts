import { type ArchivePage, type ArchiveQuery, TOPIC_PAGE } from '@opinion-spectrum/contract';

import { encodeCursor } from '../../lib/cursor';
import type { Db } from '../database/driver';
import { readLivePage, stubOf } from '../topics/public-topics';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** One page by the date index, so a month years back costs what the newest does. */
export async function readArchive(
  db: Db,
  { categories, before, cursor }: ArchiveQuery,
): Promise<ArchivePage> {
  const start = before && encodeCursor([Date.parse(before), LOWEST_ID]);
  const page = await readLivePage(db, {
    categories,
    cursor: cursor || start,
    limit: TOPIC_PAGE.most,
  });
  const topics = page.topics.map((topic) => ({
    ...stubOf(topic),
    opinions: topic.opinions.map(({ id, position }) => ({ id, position })),
  }));
  return { ...page, topics };
}
