import { parseHTML } from 'linkedom';

import { webAddress } from '../web-address';
import { textOf, type WebFile } from '../web-file';

const FEED_TYPE = /^application\/((rss|atom|rdf)\+xml|feed\+json)/i;

/** linkedom keeps the case of attributes' names, which HTML ignores. */
function attributesOf(element: Element): Partial<Record<string, string>> {
  return Object.fromEntries(
    Array.from(element.attributes, ({ name, value }) => [name.toLowerCase(), value]),
  );
}

/** The feeds that a page names: its own section's first, and readers' comments last. */
export function feedLinksIn(page: WebFile): string[] {
  const { document } = parseHTML(textOf(page));
  const tags = (name: string): ReturnType<typeof attributesOf>[] =>
    Array.from(document.querySelectorAll(name), attributesOf);
  const pageUrl = new URL(page.url);
  const base = webAddress(tags('base')[0]?.href, pageUrl) ?? pageUrl;

  return tags('link')
    .flatMap(({ rel = '', type = '', title = '', href }) => {
      const url = webAddress(href, base);
      if (!url || !/\b(alternate|feed)\b/i.test(rel) || !FEED_TYPE.test(type)) return [];
      const isComments = /\bcomments\b/i.test(`${title} ${url.pathname}`);
      return { url: url.href, rank: isComments ? 2 : Number(!url.href.startsWith(page.url)) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ url }) => url);
}
