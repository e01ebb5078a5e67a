import type { Article, Story } from '@opinion-spectrum/contract';
import { eng } from 'stopword';

import { distinctArticles } from '../../storage/feeds/article-identity';
import { stemsIn } from '../../storage/search/words';
import { averageLinkage, type Vector } from './average-linkage';

const MOST_STORIES = 100;
const MOST_ARTICLES_SHOWN = 100;

/** The mean cosine similarity above which two groups are one story. docs/feeds.md has its origin. */
const SAME_STORY = 0.2;
/** A word that no other article uses is weak evidence that this one is about something else. */
const UNSHARED_WORD_WEIGHT = 0.5;
/** A commoner word is not compared, which keeps the work in proportion to the articles. */
const MOST_HOLDERS = 500;

const STOP_WORDS = new Set(stemsIn(eng.join(' ')));

function countEach(terms: string[], counts: Vector = new Map()): Vector {
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

function termCounts({ headline, excerpt }: Article): Vector {
  const inHeadline = stemsIn(headline);
  const terms = [...inHeadline, ...inHeadline, ...stemsIn(excerpt)];
  return countEach(terms.filter((term) => !STOP_WORDS.has(term)));
}

/** TF-IDF vectors of unit length, less the terms that will not be compared. */
function vectorsOf(articles: Article[]): Map<Article, Vector> {
  const vectors = new Map(articles.map((article) => [article, termCounts(article)]));
  const holderCounts: Vector = new Map();
  for (const counts of vectors.values()) countEach([...counts.keys()], holderCounts);

  for (const [article, counts] of vectors) {
    const terms = Array.from(counts, ([term, count]) => {
      const holders = holderCounts.get(term) ?? 1;
      const weight = (1 + Math.log(count)) * Math.log(1 + articles.length / holders);
      return { term, holders, weight: holders > 1 ? weight : weight * UNSHARED_WORD_WEIGHT };
    });
    const length = Math.hypot(...terms.map(({ weight }) => weight));
    const compared = terms.filter(({ holders }) => holders > 1 && holders <= MOST_HOLDERS);
    vectors.set(article, new Map(compared.map(({ term, weight }) => [term, weight / length])));
  }
  return vectors;
}

/** Most outlets first. Stories that tie keep the order of `articles`. */
export function groupStories(articles: Article[]): Story[] {
  return averageLinkage(vectorsOf(distinctArticles(articles)), SAME_STORY)
    .map((group) => ({
      group,
      outlets: new Set(group.map(({ publication }) => publication.toLowerCase())).size,
    }))
    .sort((a, b) => b.outlets - a.outlets || b.group.length - a.group.length)
    .slice(0, MOST_STORIES)
    .map(({ group }) => ({
      title: group[0]?.headline ?? '',
      articles: group.slice(0, MOST_ARTICLES_SHOWN),
    }));
}
