import { LONGEST } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';

import type { ListedArticle } from '../storage/feeds/articles';
import type { Listing } from '../storage/feeds/feeds';
import { stemsIn } from '../storage/search/words';
import { download, type Download, type DownloadOptions } from './download';
import { type Entry, readChannel } from './formats';
import { oneLine } from './plain-text';

const LONGEST_SNIPPET = 400;

/** A site's feeds often tag the same article with different campaign parameters. */
function identityOf(link: URL): string {
  const bare = new URL(link);
  const parameters = link.search.slice(1).split('&');
  bare.search = parameters.filter((parameter) => !parameter.startsWith('utm_')).join('&');
  return linkIdentity(bare.href);
}

function dateOf(text = ''): Date | null {
  const date = new Date(text);
  const year = date.getUTCFullYear();
  return year >= 1970 && year <= 9999 ? date : null;
}

/** An entry without a link or a headline could not fill a slot. */
function articleOf(entry: Entry, publication: string): ListedArticle | null {
  const headline = oneLine(entry.title, LONGEST.headline);
  if (!entry.link || !headline) return null;
  return {
    identity: identityOf(entry.link),
    url: entry.link.href,
    headline,
    publication: oneLine(entry.origin ?? '', LONGEST.publication) || publication,
    byline: oneLine([...new Set(entry.authors)].join(', '), LONGEST.byline) || null,
    publishedAt: dateOf(entry.date),
    terms: stemsIn(`${headline} ${oneLine(entry.snippet, LONGEST_SNIPPET)}`),
  };
}

/** `publication` replaces the feed's own title as the publisher's name. */
export function listingOf(file: Download, publication?: string | null): Listing {
  const channel = readChannel(file.text, file.url);
  const title = publication || oneLine(channel.title, LONGEST.publication) || file.url.hostname;
  const items = channel.entries.flatMap((entry) => articleOf(entry, title) ?? []);
  const articles = new Map<string, ListedArticle>();
  for (const item of items) {
    if (!articles.has(item.identity)) articles.set(item.identity, item);
  }
  const { etag, lastModified } = file;
  return { title, itemCount: items.length, articles: [...articles.values()], etag, lastModified };
}

/** Null when the feed is unchanged. */
export async function readFeed(
  url: URL,
  options: DownloadOptions & { publication?: string | null },
): Promise<Listing | null> {
  const file = await download(url, options);
  return file && listingOf(file, options.publication);
}
