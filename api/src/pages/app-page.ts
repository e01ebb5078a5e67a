import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  type LandingScreen,
  type Opinion,
  PAGE_PARTS,
  type PageData,
  type Position,
  PRODUCT_NAME,
  SCREEN_SCRIPT_SLOT,
  WEB_RELEASE_FILE,
  type WebRelease,
} from '@opinion-spectrum/contract';

import { firstPaint } from './first-paint';
import { opinionPage } from './opinion-page';
import { pageHead } from './page-head';
import { scriptJson } from './script-json';
import type { Site } from './site';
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

export type PageContent = { screen?: LandingScreen; data?: PageData; position?: Position };

function namedOpinion({ data, position }: PageContent): Opinion | undefined {
  return data?.topic?.opinions.find((opinion) => opinion.position === position);
}

function paintOf(content: PageContent, data: PageData): Markup | undefined {
  const topic = data.topic ?? data.newest?.topics[0];
  if (!topic || !content.screen) return undefined;
  if (content.screen !== 'spectrum') return firstPaint(content.screen, topic, data.overview);
  const opinion = namedOpinion(content) ?? topic.opinions[0];
  return opinion && opinionPage(topic, opinion, data.overview);
}

function bodyOf(content: PageContent): string {
  if (!content.data) return '';
  const json = scriptJson(content.data);
  const paint = paintOf(content, content.data) ?? '';
  return `${paint}<script type="application/json" id="${PAGE_PARTS.data}">${json}</script>`;
}

/** The web build's page, with an address's own head, first paint, data and code written into it. */
export function appPage(build: WebBuild, site: Site, content: PageContent): string {
  const { screen, data } = content;
  const fillings: Record<string, string> = {
    [TITLE]: String(pageHead(site, data?.topic, namedOpinion(content))),
    [ROOT]: bodyOf(content) + ROOT,
    [SCREEN_SCRIPT_SLOT]: (screen && build.scripts?.[screen]) ?? '',
  };
  const slots = new RegExp(Object.keys(fillings).join('|'), 'g');
  return build.template.replace(slots, (slot) => fillings[slot] ?? '');
}
