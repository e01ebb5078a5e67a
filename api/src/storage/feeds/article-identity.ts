import type { Article } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';

type Copy = Pick<Article, 'url' | 'headline' | 'byline'>;

/** Keeps the fragment, since some blogs put a day's posts on one page. */
export const articleIdentity = (url: string, page = linkIdentity(url)): string =>
  page + new URL(url).hash;

/**
 * One copy of each article, in the first copy's place, and with a byline if any copy has one.
 * Links that differ only by fragment are one article if their headlines match.
 */
export function distinctArticles<Item extends Copy>(copies: Item[], most = Infinity): Item[] {
  const kept: Item[] = [];
  const places = new Map<string, number>();
  for (const copy of copies) {
    const page = linkIdentity(copy.url);
    const byLink = articleIdentity(copy.url, page);
    const byHeadline = `${page} ${copy.headline}`;
    const place = places.get(byLink) ?? places.get(byHeadline) ?? kept.length;
    if (place === most) break;
    places.set(byLink, place).set(byHeadline, place);
    if (!kept[place] || (copy.byline && !kept[place].byline)) kept[place] = copy;
  }
  return kept;
}
