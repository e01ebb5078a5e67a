import {
  categoryLabel,
  positionLabel,
  PRODUCT_NAME,
  type Topic,
  topicPath,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

export const RSS_PATH = '/rss.xml';

/** XML 1.0 has no way to write these, not even as references. */
const NOT_IN_XML = /[^\t\n\r\u0020-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function articleOf(topic: Topic): string {
  const facts = topic.facts.map(({ text }) => html`<li>${text}</li>`);
  const opinions = topic.opinions.map(
    ({ position, url, headline, publication, bullets }) => html`
      <h3>${positionLabel(position, topic)}: <a href="${url}">${headline}</a></h3>
      <p>${publication}</p>
      <ul>
        ${bullets.map((bullet) => html`<li>${bullet}</li>`)}
      </ul>
    `,
  );
  return String(html`
    <p>${topic.summary}</p>
    ${topic.correction && html`<p>Correction: ${topic.correction}</p>`}
    <h2>${WORDING.quickFacts}</h2>
    <ul>
      ${facts}
    </ul>
    <h2>${WORDING.spectrum}</h2>
    ${opinions}
  `);
}

/** HTML's escapes are XML's too. The other name keeps Prettier from reading `<link>` as HTML's. */
const xml = html;

/** An RSS 2.0 feed. A description is HTML inside XML, so an editor's text is escaped twice there. */
export function rssFeed(topics: Topic[], publicUrl: string): string {
  const items = topics.map(
    (topic) => xml`
    <item>
      <title>${topic.title}</title>
      <link>${publicUrl}${topicPath(topic.id)}</link>
      <guid isPermaLink="false">urn:uuid:${topic.id}</guid>
      <category>${categoryLabel(topic.category)}</category>
      <pubDate>${new Date(topic.publishAt).toUTCString()}</pubDate>
      <description>${articleOf(topic).replace(/\n\s*/g, ' ').trim()}</description>
    </item>`,
  );
  const feed = xml`<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:atom="http://www.w3.org/2005/Atom">
  <channel>
    <title>${PRODUCT_NAME}</title>
    <link>${publicUrl}/</link>
    <atom:link href="${publicUrl}${RSS_PATH}" rel="self" type="application/rss+xml"/>
    <description>${WORDING.tagline}</description>${items}
  </channel>
</rss>
`;
  return String(feed).replace(NOT_IN_XML, '');
}
