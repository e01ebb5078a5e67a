import type { Article } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { stemsIn } from '../search/words';
import type { Storage } from '../storage';
import { distinctArticles } from './article-identity';
import { bestOfEachFeed, queryEachFeed } from './article-queries';
import { lexemeOf } from './article-terms';

/** BM25's usual constants: how soon a repeated word stops counting, and how much length weighs. */
const K1 = 1.2;
const B = 0.75;

/** Of a longer query, the rarest words are scored. */
const MOST_WORDS_SCORED = 12;

/** More articles than this would tell little more about how rare a word is. */
const ENOUGH_COUNTED = 10_000;

/** Once a query's rarer words are in this many articles, its commoner ones only help to rank those. */
const ENOUGH_CANDIDATES = 1000;

/** A word's later uses would add almost nothing to its score. */
const REPEATS_COUNTED = [2, 3, 4];

type Word = { stem: string; count: number };
/** How many articles were counted, their length together, and how many hold each word. */
type Sample = { total: number; length: number; words: Word[] };

const holds = (query: string): SQL => sql`(terms @@ ${query}::tsquery)`;

/** Counts whole feeds until there are enough. A word that only the others hold has a count of 0. */
async function countWords(db: Db, stems: string[]): Promise<Sample> {
  const holders = stems.map((stem) => sql`count(*) filter (where ${holds(lexemeOf(stem))})`);
  const feeds = queryEachFeed<{ total: number; length: number; holders: number[] }>(
    db,
    (inFeed) => sql`
      select count(*)::int as total, coalesce(sum(length(terms)), 0)::int as length,
        to_json(array[${sql.join(holders, sql`, `)}]) as holders
      from articles where ${inFeed}`,
  );
  const sample = { total: 0, length: 0, words: stems.map((stem) => ({ stem, count: 0 })) };
  for await (const feed of feeds) {
    sample.total += feed.total;
    sample.length += feed.length;
    sample.words.forEach((word, index) => (word.count += feed.holders[index] ?? 0));
    if (sample.total >= ENOUGH_COUNTED) return sample;
  }
  return { ...sample, words: sample.words.filter(({ count }) => count > 0) };
}

/** Takes the words with the rarest first. */
function isCandidate(words: Word[]): SQL {
  const lexemes: string[] = [];
  let candidates = 0;
  for (const { stem, count } of words) {
    if (candidates < ENOUGH_CANDIDATES) lexemes.push(lexemeOf(stem));
    candidates += count;
  }
  return holds(lexemes.join(' | '));
}

/** By BM25, over the headline and the excerpt together. */
async function bestMatches(db: Db, stems: string[], limit: number): Promise<Article[]> {
  if (stems.length === 0) return [];
  const { total, length, words } = await countWords(db, stems);
  const scored = words.sort((a, b) => a.count - b.count).slice(0, MOST_WORDS_SCORED);
  if (scored.length === 0) return [];

  const damping = sql`${K1 * (1 - B)}::float8 + ${(K1 * B * total) / length}::float8 * length(terms)`;
  const scores = scored.map(({ stem, count }) => {
    const rarity = Math.log(1 + (total - count + 0.5) / (count + 0.5));
    const repeats = REPEATS_COUNTED.map((use) => sql`${holds(lexemeOf(stem, use))}::int`);
    const uses = sql`1 + ${sql.join(repeats, sql` + `)}`;
    return sql`case when ${holds(lexemeOf(stem))} then ${rarity}::float8 / (1 + (${damping}) / (${uses})) else 0 end`;
  });
  const score = sql.join(scores, sql` + `);
  return bestOfEachFeed(db, { score, where: isCandidate(scored), limit });
}

/** The best matches for these words, or the newest articles without any. */
export async function suggestArticles(
  { db }: Storage,
  words: string | undefined,
  limit: number,
): Promise<Article[]> {
  const found = words
    ? bestMatches(db, [...new Set(stemsIn(words))], limit)
    : bestOfEachFeed(db, { limit });
  return distinctArticles(await found, limit);
}
