import type { Article } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import type { Storage } from '../storage';
import { distinctArticles } from './article-identity';
import { bestOfEachFeed, queryEachFeed } from './article-queries';
import { IN_EXCERPT, IN_HEADLINE, lexemesIn } from './article-terms';

/** BM25's usual constants: how soon a repeated word stops counting, and how much length weighs. */
const K1 = 1.2;
const B = 0.75;

/** Of a longer query, the rarest words are scored. */
const MOST_WORDS_SCORED = 12;

type Counts = { total: number; words: number; holders: number[] };

const holds = (query: string): SQL => sql`(terms @@ ${query}::tsquery)`;

async function countArticles(db: Db, lexemes: string[]): Promise<Counts> {
  const holders = lexemes.map((lexeme) => sql`count(*) filter (where ${holds(lexeme)})`);
  const feeds = await queryEachFeed<Counts>(
    db,
    (inFeed) => sql`
      select count(*)::int as total, coalesce(sum(length(terms)), 0)::int as words,
        to_json(array[${sql.join(holders, sql`, `)}]) as holders
      from articles where ${inFeed}`,
  );
  const sum = (part: (feed: Counts) => number): number =>
    feeds.reduce((total, feed) => total + part(feed), 0);
  return {
    total: sum(({ total }) => total),
    words: sum(({ words }) => words),
    holders: lexemes.map((_, index) => sum((feed) => feed.holders[index] ?? 0)),
  };
}

/** By BM25, where a word counts once for the headline and once for the excerpt. */
async function bestMatches(db: Db, lexemes: string[], limit: number): Promise<Article[]> {
  if (lexemes.length === 0) return [];
  const { total, words, holders } = await countArticles(db, lexemes);
  const scored = lexemes
    .map((lexeme, index) => ({ lexeme, count: holders[index] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count)
    .slice(0, MOST_WORDS_SCORED);
  if (scored.length === 0) return [];

  const damping = sql`${K1 * (1 - B)}::float8 + ${(K1 * B * total) / words}::float8 * length(terms)`;
  const scores = scored.map(({ lexeme, count }) => {
    const rarity = Math.log(1 + (total - count + 0.5) / (count + 0.5));
    const uses = sql`1 + ${holds(`${lexeme}:${IN_HEADLINE} & ${lexeme}:${IN_EXCERPT}`)}::int`;
    return sql`case when ${holds(lexeme)} then ${rarity}::float8 / (1 + (${damping}) / (${uses})) else 0 end`;
  });
  const where = holds(scored.map(({ lexeme }) => lexeme).join(' | '));
  return bestOfEachFeed(db, { score: sql.join(scores, sql` + `), where, limit });
}

/** The best matches for these words, or the newest articles without any. */
export async function suggestArticles(
  { db }: Storage,
  words: string | undefined,
  limit: number,
): Promise<Article[]> {
  const found = words ? bestMatches(db, lexemesIn(words), limit) : bestOfEachFeed(db, { limit });
  return distinctArticles(await found, limit);
}
