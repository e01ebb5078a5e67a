import { type Article, DAY_MS } from '@opinion-spectrum/contract';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { articles } from '../schema/feeds';
import type { Storage } from '../storage';

export type ListedArticle = Omit<
  typeof articles.$inferSelect,
  'sourceId' | 'firstListedAt' | 'lastListedAt'
>;

const KEPT_FOR_MS = 14 * DAY_MS;
const ROWS_PER_INSERT = 500;

/** BM25's usual constants: how soon a repeated word stops counting, and how much length weighs. */
const K1 = sql.raw('1.2');
const B = sql.raw('0.75');

const oldestKept = (now: Date): Date => new Date(now.getTime() - KEPT_FOR_MS);

/** Stores what a feed lists now. No two of `listed` may share an identity. */
export async function storeListing(
  tx: Db,
  sourceId: string,
  listed: ListedArticle[],
  now: Date,
): Promise<void> {
  const rows = listed.map((item) => ({ ...item, sourceId, firstListedAt: now, lastListedAt: now }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx
      .insert(articles)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({
        target: [articles.sourceId, articles.identity],
        set: {
          url: sql`excluded.url`,
          headline: sql`excluded.headline`,
          publication: sql`excluded.publication`,
          byline: sql`excluded.byline`,
          terms: sql`excluded.terms`,
          publishedAt: sql`excluded.published_at`,
          lastListedAt: now,
        },
      });
  }
}

/** The feed still lists what it listed at `readAt`. */
export async function renewListing(
  tx: Db,
  sourceId: string,
  readAt: Date,
  now: Date,
): Promise<void> {
  await tx
    .update(articles)
    .set({ lastListedAt: now })
    .where(and(eq(articles.sourceId, sourceId), eq(articles.lastListedAt, readAt)));
}

export async function dropExpiredArticles(tx: Db, sourceId: string, now: Date): Promise<void> {
  await tx
    .delete(articles)
    .where(and(eq(articles.sourceId, sourceId), lte(articles.lastListedAt, oldestKept(now))));
}

/** The BM25 score of each article in `pool` that holds any of the terms. */
function scores(terms: string[]): SQL {
  const wanted = sql`${sql.param(terms)}::text[]`;
  // Materialized, or a plan made without statistics adds the whole pool up again for every hit.
  return sql`
    with corpus as materialized (
      select count(*) as total, avg(cardinality(terms))::float8 as usual_words from pool
    )
    select identity, sum(
      ln(1 + (total - holders + 0.5) / (holders + 0.5))
      * uses * (${K1} + 1) / (uses + ${K1} * (1 - ${B} + ${B} * words / usual_words))
    ) as score
    from (
      select identity, cardinality(terms) as words, count(*)::float8 as uses,
        (count(*) over (partition by term))::float8 as holders
      from pool, unnest(terms) as term
      where terms && ${wanted} and term = any(${wanted})
      group by identity, cardinality(terms), term
    ) as hits, corpus
    group by identity`;
}

/** The best matches for these terms, or the newest articles when `terms` is null. */
export async function rankArticles(
  { db, clock }: Storage,
  terms: string[] | null,
  limit: number,
): Promise<Article[]> {
  // Scores are rounded so that the order of a floating-point sum cannot split a tie.
  const byScore = terms
    ? sql`join (${scores(terms)}) as scored using (identity) order by round(score::numeric, 6) desc,`
    : sql`order by`;
  const { rows } = await db.execute<Article>(sql`
    with pool as (
      select distinct on (identity) * from articles
      where last_listed_at > ${oldestKept(clock()).toISOString()}
      order by identity, byline is null, last_listed_at desc
    )
    select url, headline, publication, byline,
      to_char(published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "publishedAt"
    from pool ${byScore} least(published_at, first_listed_at) desc, identity
    limit ${limit}`);
  return rows;
}
