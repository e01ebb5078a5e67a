import type { Article } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { sources } from '../schema/feeds';
import type { Storage } from '../storage';
import { articleIdentity } from './article-identity';

/** A missing or future date counts as the time that the article was first seen. */
const DATED = sql`least(published_at, first_listed_at)`;

const ARTICLE = sql`json_build_object(
  'url', articles.url, 'headline', headline, 'byline', byline, 'excerpt', excerpt,
  'publication', coalesce(articles.publication, sources.publication, sources.title),
  'publishedAt', to_char(published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
) as article`;

/** One short query for each feed, since a single long one would hold the embedded database. */
export async function* queryEachFeed<Row extends Record<string, unknown>>(
  db: Db,
  query: (inFeed: SQL) => SQL,
): AsyncGenerator<Row> {
  for (const { id } of await db.select({ id: sources.id }).from(sources).orderBy(sources.url)) {
    yield* (await db.execute<Row>(query(sql`source_id = ${id}`))).rows;
  }
}

type Ranked = { article: Article; score: number; time: number };

/** Each feed's best articles in one list: by score, then newest first. It may hold duplicates. */
export async function bestOfEachFeed(
  db: Db,
  { score = sql`0`, where = sql`true`, limit }: { score?: SQL; where?: SQL; limit: number },
): Promise<Article[]> {
  const best = queryEachFeed<Ranked>(
    db,
    (inFeed) => sql`
      select ${ARTICLE}, score, extract(epoch from ${DATED})::float8 as time
      from (
        select *, (${score})::float8 as score from articles where ${inFeed} and ${where}
        order by score desc, ${DATED} desc, identity limit ${limit}
      ) as articles join sources on sources.id = source_id
      order by identity`,
  );
  const rows: Ranked[] = [];
  for await (const row of best) rows.push(row);
  return rows.sort((a, b) => b.score - a.score || b.time - a.time).map(({ article }) => article);
}

/** Newest first. Each feed gets an equal share of `most`. */
export async function articlesSince(db: Db, since: Date, most: number): Promise<Article[]> {
  const limit = Math.floor(most / Math.max(1, await db.$count(sources)));
  return bestOfEachFeed(db, { where: sql`${DATED} > ${since.toISOString()}`, limit });
}

/** The article that a feed lists at this link, or at the link without its fragment. */
export async function findArticle({ db }: Storage, url: string): Promise<Article | undefined> {
  const { rows } = await db.execute<{ article: Article }>(sql`
    select ${ARTICLE} from articles join sources on sources.id = source_id
    where identity in (${articleIdentity(url)}, ${linkIdentity(url)})
    order by length(identity) desc, byline is null, last_listed_at desc nulls first limit 1`);
  return rows[0]?.article;
}
