import { PUBLICATION_PAGES, topicPath } from '@opinion-spectrum/contract';

import type { SitemapTopic } from '../storage/topics/sitemap-topics';

export const SITEMAP_PATH = '/sitemap.xml';

/** The API stays open, since a crawler that runs the app needs it. */
const NOT_FOR_CRAWLERS = ['/editor', '/range', '/search', '/settings', '/sign-in', '/unsubscribe'];

const FIXED_PATHS = ['/', ...PUBLICATION_PAGES.map(({ path }) => path)];

export function robotsTxt(publicUrl: string): string {
  const rules = NOT_FOR_CRAWLERS.map((path) => `Disallow: ${path}\n`).join('');
  return `User-agent: *\n${rules}\nSitemap: ${publicUrl}${SITEMAP_PATH}\n`;
}

/** Entries hold only the server's origin, ids and times, so nothing needs escaping. */
function xml(root: string, entries: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
${entries.join('\n')}
</${root}>
`;
}

export function sitemapIndex(publicUrl: string, parts: number): string {
  const entries = Array.from(
    { length: parts },
    (_, index) => `<sitemap><loc>${publicUrl}${SITEMAP_PATH}?part=${index + 1}</loc></sitemap>`,
  );
  return xml('sitemapindex', entries);
}

export function sitemapPart(publicUrl: string, part: number, topics: SitemapTopic[]): string {
  const entry = (path: string, more = ''): string =>
    `<url><loc>${publicUrl}${path}</loc>${more}</url>`;
  return xml('urlset', [
    ...(part === 1 ? FIXED_PATHS : []).map((path) => entry(path)),
    ...topics.map(({ id, changedAt }) =>
      entry(topicPath(id), `<lastmod>${changedAt.toISOString()}</lastmod>`),
    ),
  ]);
}
