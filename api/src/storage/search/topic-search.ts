import type { SearchPage, TopicStub } from '@opinion-spectrum/contract';
import { idSchema } from '@opinion-spectrum/contract/schemas';
import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import type { Db } from '../database/driver';
import { statement } from '../database/statement';
import { IS_LIVE } from '../schema/topics';
import type { Storage } from '../storage';
import { correctedRanks, type Ranks, termsIn, typedRanks } from './ranks';
import { nearSpellings } from './spellings';
import { indexBatch } from './topic-index';
import { wordsIn } from './words';

const RESULTS_PER_PAGE = 20;

const cursorSchema = z.tuple([z.int32().min(0), z.int().min(0), idSchema]);

type Place = { rank: number; time: number; id: string | null };
type Match = Place & Omit<TopicStub, 'publishAt'>;

// "offset 0" keeps the planner on the index of words: any other way reads every topic's words.
// The ranks are in a subquery so that one plan serves every search.
const readMatches = statement<Place & { ranks: Ranks }, Match>(
  'search_topics',
  sql`
    select place::int - 1 as rank, id, title, category,
      round(date_part('epoch', publish_at) * 1000) as time
    from unnest((select ${sql.placeholder('ranks')}::text[]::tsquery[]))
        with ordinality as ranks (query, place),
      lateral (
        select id, title, category, state, publish_at from topics where search_words @@ query offset 0
      ) as topics
    where query is not null and ${IS_LIVE} and (1 - place, publish_at, id) < (
      -${sql.placeholder('rank')}::int,
      to_timestamp(${sql.placeholder('time')}::float8 / 1000),
      ${sql.placeholder('id')}::uuid
    )
    order by place, publish_at desc, id desc
    limit ${sql.raw(String(RESULTS_PER_PAGE + 1))}`,
);

/** More than a page, if there is. Other spellings are looked up only if the page has room. */
async function findMatches(db: Db, query: string, after: Place): Promise<Match[]> {
  const typed = termsIn(query);
  if (typed.length === 0) return [];
  const ranks = typedRanks(typed);
  const matches = await readMatches(db, { ...after, ranks });
  if (matches.length > RESULTS_PER_PAGE) return matches;

  const corrected = correctedRanks(typed, await nearSpellings(db, wordsIn(query)));
  if (!corrected.some(Boolean)) return matches;
  const laterRanks = [...ranks.map(() => null), ...corrected];
  return matches.concat(await readMatches(db, { ...after, ranks: laterRanks }));
}

/** The database's full-text search, which first indexes every write that has been signalled. */
export class TopicSearch {
  private isBehind = true;
  private indexing: Promise<void> | null = null;

  constructor(private readonly storage: Storage) {
    storage.watch('topic', () => (this.isBehind = true));
  }

  async find(query: string, cursor?: string): Promise<SearchPage> {
    const [rank, time, id] = cursor ? decodeCursor(cursor, cursorSchema) : [-1, 0, null];
    await this.catchUp();
    const matches = await findMatches(this.storage.db, query, { rank, time, id });
    const { page, nextCursor } = cutPage(matches, RESULTS_PER_PAGE, (last) => [
      last.rank,
      last.time,
      last.id,
    ]);
    const results = page.map(({ rank, time, ...stub }) => ({
      ...stub,
      publishAt: new Date(time).toISOString(),
    }));
    return { results, nextCursor };
  }

  /** Once `stopping` aborts it gives up early, and the next call does the rest. */
  async catchUp(stopping?: AbortSignal): Promise<void> {
    while (!stopping?.aborted && (this.indexing || this.isBehind)) {
      await (this.indexing ??= this.index().finally(() => (this.indexing = null)));
    }
  }

  private async index(): Promise<void> {
    this.isBehind = false;
    let hasMore = true;
    try {
      hasMore = await indexBatch(this.storage.db);
    } finally {
      this.isBehind ||= hasMore;
    }
  }
}
