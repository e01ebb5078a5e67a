import {
  type Opinion,
  picturePath,
  positionLabel,
  PREVIEW_IMAGE,
  PRODUCT_NAME,
  spectrumPath,
  type Topic,
  topicPath,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { RSS_PATH } from './rss';
import type { Markup } from './topic-html';

type Preview = { title: string; description: string; path: string };

/** An opinion's preview leaves out its credits, as whoever gets the link may read Argument first. */
function previewOf(topic?: Topic, opinion?: Opinion): Preview {
  if (!topic) return { title: PRODUCT_NAME, description: WORDING.tagline, path: '/' };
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

/** The title, and what a link's preview shows. */
export function pageHead(publicUrl: string, topic?: Topic, opinion?: Opinion): Markup {
  const { title, description, path } = previewOf(topic, opinion);
  const image = topic?.picture ? picturePath(topic.picture, 'preview') : PREVIEW_IMAGE.path;
  return html`<title>${topic && `${topic.title} · `}${PRODUCT_NAME}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${publicUrl}${path}" />
    <link rel="alternate" type="application/rss+xml" title="${PRODUCT_NAME}" href="${RSS_PATH}" />
    <meta property="og:site_name" content="${PRODUCT_NAME}" />
    <meta property="og:type" content="${topic ? 'article' : 'website'}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl}${path}" />
    <meta property="og:image" content="${publicUrl}${image}" />
    <meta property="og:image:width" content="${PREVIEW_IMAGE.width}" />
    <meta property="og:image:height" content="${PREVIEW_IMAGE.height}" />
    <meta property="og:image:alt" content="${topic?.picture?.alt ?? WORDING.tagline}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${topic && html`<meta property="article:published_time" content="${topic.publishAt}" />`}`;
}
