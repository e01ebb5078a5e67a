import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  type LandingScreen,
  PAGE_PARTS,
  type PageData,
  PREVIEW_IMAGE,
  PRODUCT_NAME,
  SCREEN_SCRIPT_SLOT,
  topicPath,
  WEB_RELEASE_FILE,
  type WebRelease,
  WORDING,
} from '@opinion-spectrum/contract';
import { html, raw } from 'hono/html';

import { firstPaint } from './first-paint';
import { RSS_PATH } from './rss';
import type { Markup } from './topic-html';

const ROOT = '<div id="root"></div>';
const TITLE = `<title>${PRODUCT_NAME}</title>`;

export type WebBuild = Partial<WebRelease> & { template: string };

/** Without a web build, the server still sends topics as plain pages. */
export function readWebBuild(folder: string): WebBuild {
  const read = (name: string): string => readFileSync(join(folder, name), 'utf8');
  if (!existsSync(join(folder, WEB_RELEASE_FILE))) {
    return { template: `<!doctype html><html lang="en"><meta charset="utf-8">${TITLE}${ROOT}` };
  }
  return { ...JSON.parse(read(WEB_RELEASE_FILE)), template: read('index.html') };
}

/** The title, and what a link's preview shows. */
function headOf(publicUrl: string, topic: PageData['topic']): Markup {
  const description = topic?.summary || WORDING.tagline;
  const url = publicUrl + (topic ? topicPath(topic.id) : '/');
  return html`<title>${topic && `${topic.title} · `}${PRODUCT_NAME}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    <link rel="alternate" type="application/rss+xml" title="${PRODUCT_NAME}" href="${RSS_PATH}" />
    <meta property="og:site_name" content="${PRODUCT_NAME}" />
    <meta property="og:type" content="${topic ? 'article' : 'website'}" />
    <meta property="og:title" content="${topic?.title ?? PRODUCT_NAME}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${publicUrl}${PREVIEW_IMAGE.path}" />
    <meta property="og:image:width" content="${PREVIEW_IMAGE.width}" />
    <meta property="og:image:height" content="${PREVIEW_IMAGE.height}" />
    <meta property="og:image:alt" content="${WORDING.tagline}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${topic && html`<meta property="article:published_time" content="${topic.publishAt}" />`}`;
}

function bodyOf(screen: LandingScreen | undefined, data: PageData): Markup {
  const topic = data.topic ?? data.newest?.topics[0];
  const showsTopic = topic && (screen === 'topics' || screen === 'topic');
  // With no "<" in it, no text can end the element.
  const json = raw(JSON.stringify(data).replaceAll('<', '\\u003c'));
  return html`${showsTopic && firstPaint(screen, topic, data.overview.samples)}${raw(
    `<script type="application/json" id="${PAGE_PARTS.data}">${json}</script>`,
  )}`;
}

export type PageContent = { screen?: LandingScreen; data?: PageData };

/** The web build's page, with an address's own head, first paint, data and code written into it. */
export function appPage(build: WebBuild, publicUrl: string, { screen, data }: PageContent): string {
  const fillings: Record<string, string> = {
    [TITLE]: String(headOf(publicUrl, data?.topic)),
    [ROOT]: (data ? String(bodyOf(screen, data)) : '') + ROOT,
    [SCREEN_SCRIPT_SLOT]: (screen && build.scripts?.[screen]) ?? '',
  };
  const slots = new RegExp(Object.keys(fillings).join('|'), 'g');
  return build.template.replace(slots, (slot) => fillings[slot] ?? '');
}
