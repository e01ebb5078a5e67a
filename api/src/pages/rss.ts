import { categoryLabel, type Topic, topicPath, WORDING } from '@opinion-spectrum/contract';
import { generateRssFeed } from 'feedsmith';

import type { Site } from './site';
import { spectrumHtml, summaryAndFactsHtml } from './topic-html';

export const RSS_PATH = '/rss.xml';

/** XML 1.0 has no way to write these, and feedsmith leaves them in. */
const NOT_IN_XML = /[^\t\n\r\u0020-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Applied before escaping: afterwards, a removal could join "]]" to ">" and end a CDATA section. */
const xmlText = (text: string): string => text.replace(NOT_IN_XML, '').replace(/\n\s*/g, ' ');

export function rssFeed(topics: Topic[], { name, publicUrl }: Site): string {
  return generateRssFeed({
    title: xmlText(name),
    link: `${publicUrl}/`,
    description: WORDING.tagline,
    atom: { links: [{ href: publicUrl + RSS_PATH, rel: 'self', type: 'application/rss+xml' }] },
    items: topics.map((topic) => ({
      title: xmlText(topic.title),
      link: publicUrl + topicPath(topic.id),
      guid: { value: `urn:uuid:${topic.id}`, isPermaLink: false },
      categories: [{ name: categoryLabel(topic.category) }],
      pubDate: new Date(topic.publishAt),
      description: xmlText(`${summaryAndFactsHtml(topic)}${spectrumHtml(topic)}`),
    })),
  });
}
