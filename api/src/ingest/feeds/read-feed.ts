import { hash } from 'node:crypto';

import { LONGEST } from '@opinion-spectrum/contract';

import { articleIdentity, distinctArticles } from '../../storage/feeds/article-identity';
import type { ListedArticle } from '../../storage/feeds/articles';
import { termsOf } from '../../storage/feeds/article-terms';
import type { FeedContents } from '../../storage/feeds/refreshes';
import { headlineWithout } from '../headline';
import { excerptOf, oneLine } from '../plain-text';
import { unwrapped } from '../web-address';
import { textOf, UNREADABLE_CHARACTER, type WebFile } from '../web-file';
import { dateOf } from './dates';
import { type Entry, readChannel } from './formats';

const isReadable = (text: string | null): boolean => !text?.includes(UNREADABLE_CHARACTER);

/** An entry without a link or a headline could not fill a slot. */
function articleOf(entry: Entry): ListedArticle | null {
  const publication = oneLine(entry.origin ?? '', LONGEST.publication) || null;
  const headline = headlineWithout(entry.title, publication);
  if (!entry.link || !headline) return null;
  const excerpt = excerptOf(entry.snippet);
  const article = {
    url: unwrapped(entry.link).href,
    headline,
    publication,
    byline: oneLine([...new Set(entry.authors)].join(', '), LONGEST.byline) || null,
    excerpt: isReadable(excerpt) ? excerpt : '',
    publishedAt: dateOf(entry.date),
    terms: termsOf(headline, excerpt),
  };
  const digest = hash('sha1', JSON.stringify(article), 'base64');
  return { ...article, identity: articleIdentity(article.url), digest };
}

export function readFeed(file: WebFile): FeedContents {
  const url = new URL(file.url);
  const { title, entries } = readChannel(textOf(file), url);
  const items = entries.flatMap((entry) => articleOf(entry) ?? []);
  const readable = items.filter(({ headline, byline, publication }) =>
    [headline, byline, publication].every(isReadable),
  );
  const lost = items.length - readable.length;
  return {
    title: (isReadable(title) && oneLine(title, LONGEST.publication)) || url.hostname,
    itemCount: readable.length,
    articles: distinctArticles(readable),
    warning:
      lost > 0
        ? `This feed's text encoding is wrong or not declared, so ${lost} of its ${items.length} items could not be read.`
        : null,
  };
}
