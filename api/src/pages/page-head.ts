import {
  categoryLabel,
  MANIFEST_PATH,
  type Opinion,
  picturePath,
  positionLabel,
  PREVIEW_IMAGE,
  spectrumPath,
  type Topic,
  topicPath,
  WEB_ICONS,
  WORDING,
} from '@opinion-spectrum/contract';
import { html, raw } from 'hono/html';

import { RSS_PATH } from './rss';
import { scriptJson } from './script-json';
import type { Site } from './site';
import type { Markup } from './topic-html';

type Preview = { title: string; description: string; path: string };

/** An opinion's preview leaves out its credits, as whoever gets the link may read Argument first. */
function previewOf(name: string, topic?: Topic, opinion?: Opinion): Preview {
  if (!topic) return { title: name, description: WORDING.tagline, path: '/' };
  if (!opinion)
    return {
      title: topic.title,
      description: topic.summary || WORDING.tagline,
      path: topicPath(topic.id),
    };
  return {
    title: `${positionLabel(opinion.position, topic)}: ${opinion.headline}`,
    description: `One of four opinions on “${topic.title}”`,
    path: spectrumPath(topic.id, opinion.position),
  };
}

/** The topic in schema.org's terms, for search engines. */
function structuredData({ name, publicUrl }: Site, topic: Topic, image: string): Markup {
  const newsroom = { '@type': 'NewsMediaOrganization', name, url: `${publicUrl}/` };
  const article = {
    '@context': 'https://schema.org',
    '@type': 'NewsArticle',
    url: publicUrl + topicPath(topic.id),
    headline: topic.title,
    description: topic.summary || undefined,
    articleSection: categoryLabel(topic.category),
    image: publicUrl + image,
    datePublished: topic.publishAt,
    dateModified: topic.corrections.at(-1)?.at,
    author: newsroom,
    publisher: newsroom,
  };
  return raw(`<script type="application/ld+json">${scriptJson(article)}</script>`);
}

/** The title, and what a link's preview shows. */
export function pageHead(site: Site, topic?: Topic, opinion?: Opinion): Markup {
  const { name, publicUrl } = site;
  const { title, description, path } = previewOf(name, topic, opinion);
  const image = topic?.picture ? picturePath(topic.picture, 'preview') : PREVIEW_IMAGE.path;
  return html`<title>${topic && `${topic.title} · `}${name}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${publicUrl}${path}" />
    <link rel="alternate" type="application/rss+xml" title="${name}" href="${RSS_PATH}" />
    <link rel="manifest" href="${MANIFEST_PATH}" />
    <link rel="apple-touch-icon" href="${WEB_ICONS.maskable.path}" />
    <meta property="og:site_name" content="${name}" />
    <meta property="og:type" content="${topic ? 'article' : 'website'}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl}${path}" />
    <meta property="og:image" content="${publicUrl}${image}" />
    <meta property="og:image:width" content="${PREVIEW_IMAGE.width}" />
    <meta property="og:image:height" content="${PREVIEW_IMAGE.height}" />
    <meta property="og:image:alt" content="${topic?.picture?.alt ?? WORDING.tagline}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${topic && html`<meta property="article:published_time" content="${topic.publishAt}" />`}
    ${topic && structuredData(site, topic, image)}`;
}
