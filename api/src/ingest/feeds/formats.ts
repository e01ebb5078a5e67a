import { type AtomFeed, type JsonFeed, parseFeed, type RdfFeed, type RssFeed } from 'feedsmith';

import { ReadProblem } from '../read-problem';
import { withoutClosedTags, withoutEntities, withoutMarkup } from '../plain-text';
import { webAddress } from '../web-address';

/** An item of any format, with its markup gone but not yet checked or cut to length. */
export type Entry = {
  link: URL | null;
  title: string;
  snippet: string;
  authors: string[];
  date?: string;
  /** The original publisher, where an aggregator names one. */
  origin?: string;
};

export type Channel = { title: string; entries: Entry[] };

const MOST_ITEMS = 2000;

function names(people: { name?: string }[] = []): string[] {
  return people.flatMap(({ name }) => name ?? []);
}

function baseOf(element: { xml?: { base?: string } }, outer: URL): URL {
  return webAddress(element.xml?.base, outer) ?? outer;
}

function pageLink(links: { rel?: string; href?: string }[] = []): string | undefined {
  return links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

/** RSS 1.0's items are a subset of RSS 2.0's. */
function rssEntry(item: RssFeed.Item<string>, base: URL): Entry {
  const permalink = item.guid?.isPermaLink === false ? undefined : item.guid?.value;
  return {
    link:
      webAddress(item.feedburner?.origLink) ??
      webAddress(item.link, baseOf(item, base)) ??
      webAddress(pageLink(item.atom?.links), baseOf(item, base)) ??
      webAddress(permalink),
    title: withoutClosedTags(item.title),
    snippet: withoutMarkup(item.description ?? item.content?.encoded),
    authors: (item.dc?.creators ?? names(item.authors ?? item.atom?.authors)).map((name) =>
      withoutMarkup(name),
    ),
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    origin: withoutClosedTags(item.source?.title),
  };
}

function fromRss(feed: RssFeed.Feed<string> | RdfFeed.Feed<string>, url: URL): Channel {
  const entries = (feed.items ?? []).map((item) => rssEntry(item, baseOf(feed, url)));
  return { title: withoutClosedTags(feed.title), entries };
}

function atomText({ type = 'text', value = '' }: AtomFeed.Content = {}): string {
  return type.includes('html') ? withoutMarkup(value) : withoutEntities(value);
}

/** A feed's author stands in for its entries', unless that is just the site's own name. */
function inheritedAuthors(people: { name?: string }[] | undefined, link: URL | null): string[] {
  const siteNames = link?.hostname.split('.').slice(0, -1) ?? [];
  const namesTheSite = (name: string): boolean =>
    name
      .toLowerCase()
      .split(' ')
      .some((word) => siteNames.includes(word));
  return names(people).filter((name) => !namesTheSite(name));
}

function fromAtom(feed: AtomFeed.Feed<string>, url: URL): Channel {
  const entries = (feed.entries ?? []).map((entry) => {
    const base = baseOf(entry, baseOf(feed, url));
    const link = webAddress(entry.feedburner?.origLink) ?? webAddress(pageLink(entry.links), base);
    const ownAuthors = entry.dc?.creators ?? names(entry.authors ?? entry.source?.authors);
    return {
      link,
      title: atomText(entry.title),
      snippet: atomText(entry.summary ?? entry.content),
      authors: ownAuthors.length > 0 ? ownAuthors : inheritedAuthors(feed.authors, link),
      date: entry.published ?? entry.updated,
      origin: atomText(entry.source?.title),
    };
  });
  return { title: atomText(feed.title), entries };
}

function fromJson(feed: JsonFeed.Feed<string>, url: URL): Channel {
  const entries = (feed.items ?? []).map((item) => ({
    link: webAddress(item.url ?? item.external_url, url) ?? webAddress(item.id),
    title: withoutEntities(item.title),
    snippet: item.summary ?? item.content_text ?? withoutMarkup(item.content_html),
    authors: names(item.authors ?? feed.authors).map((name) => withoutEntities(name)),
    date: item.date_published ?? item.date_modified,
  }));
  return { title: withoutEntities(feed.title), entries };
}

function parse(text: string): ReturnType<typeof parseFeed<string>> {
  try {
    return parseFeed(text, { maxItems: MOST_ITEMS + 1 });
  } catch {
    throw new ReadProblem(
      "This address is not a readable RSS, Atom or JSON feed. Look for the site's RSS link.",
    );
  }
}

function channelOf({ format, feed }: ReturnType<typeof parse>, url: URL): Channel {
  if (format === 'atom') return fromAtom(feed, url);
  if (format === 'json') return fromJson(feed, url);
  return fromRss(feed, url);
}

export function readChannel(text: string, url: URL): Channel {
  const channel = channelOf(parse(text), url);
  if (channel.entries.length > MOST_ITEMS) {
    throw new ReadProblem(`This feed lists more than ${MOST_ITEMS} items.`);
  }
  return channel;
}
