import {
  CATEGORIES,
  categoryLabel,
  type Opinion,
  PAGE_PARTS,
  type PageData,
  PICTURE_SIZES,
  picturePath,
  placementClaim,
  positionLabel,
  POSITIONS,
  shortName,
  spectrumPath,
  type Topic,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { type Markup, summaryAndFactsHtml, timeHtml } from './topic-html';

function coverHtml({ picture, category }: Topic): Markup {
  if (!picture) {
    return html`<figure
      class="art"
      style="--art: var(--art-${category}); --glyph: var(--glyph-${category})"
    ></figure>`;
  }
  const sources = (['small', 'large'] as const).map(
    (size) => `${picturePath(picture, size)} ${PICTURE_SIZES[size].width}w`,
  );
  return html`<figure>
    <img
      srcset="${sources.join()}"
      sizes="(min-width: 700px) 608px, calc(100vw - 32px)"
      alt="${picture.alt}"
      loading="lazy"
    />
    ${picture.credit && html`<figcaption dir="auto">${picture.credit}</figcaption>`}
  </figure>`;
}

function opinionLinkHtml(topic: Topic, { position, headline, publication }: Opinion): Markup {
  return html`<a
    href="${spectrumPath(topic.id, position)}"
    style="--side: var(--position${position})"
  >
    <div>
      <b dir="auto">${positionLabel(position, topic)}</b>
      <p dir="auto">${headline}</p>
      <small dir="auto">${publication}</small>
    </div>
  </a>`;
}

function cardHtml(topic: Topic, isSample: boolean): Markup {
  return html`<section class="topic" data-category="${topic.category}">
    <article tabindex="0">
      ${coverHtml(topic)}
      <p class="labels">
        <b>${categoryLabel(topic.category)}</b>
        ${timeHtml(topic.publishAt)} ${isSample && html`<b class="sample">${WORDING.sample}</b>`}
      </p>
      <h1 dir="auto">${topic.title}</h1>
      ${summaryAndFactsHtml(topic)}
      <h2>${WORDING.fourOpinions}</h2>
      <div class="opinions">
        ${topic.opinions.map((opinion) => opinionLinkHtml(topic, opinion))}
      </div>
      ${topic.placement && html`<p class="notice">${placementClaim(topic)}</p>`}
      ${isSample && html`<p class="notice">${WORDING.samples}</p>`}
    </article>
    <a class="pinned" href="${spectrumPath(topic.id)}">
      <div><b>${WORDING.spectrum}</b><small>${WORDING.hearAllSides}</small></div>
      <p>
        ${POSITIONS.map((position) => html`<i style="--side: var(--position${position})"></i>`)}
      </p>
    </a>
  </section>`;
}

/** The page's script notes a tap on it, and the app then presses its own control of that name. */
function buttonHtml(label: string, value = ''): Markup {
  return html`<button aria-label="${label}" value="${value}"><span>${label}</span></button>`;
}

const HEADERS = {
  topics: (name: string): Markup =>
    html`<header>
      <p class="name"><span>${shortName(name)}</span><span>Topics</span></p>
      <div class="chips">
        ${buttonHtml(WORDING.filter)}
        <p>
          ${buttonHtml(WORDING.allTopics)}
          ${CATEGORIES.map((category) => buttonHtml(categoryLabel(category), category))}
        </p>
      </div>
    </header>`,
  topic: (): Markup =>
    html`<header>
      <a class="back" href="/" aria-label="Back"></a>
      <p class="title">Topic</p>
    </header>`,
};

const INTRODUCTION = html`<div class="introduction">
  <p>${WORDING.tagline}</p>
  ${buttonHtml(WORDING.hideIntroduction)}
</div>`;

const TABS = html`<nav class="tabs">
  <a href="/" style="--glyph: var(--glyph-topics)">Topics</a>
  <a href="/search" style="--glyph: var(--glyph-search)">Search</a>
  <a href="/range" style="--glyph: var(--glyph-range)">Your range</a>
  <a href="/settings" style="--glyph: var(--glyph-settings)">Settings</a>
</nav>`;

export const sidebarHtml = (name: string): Markup =>
  html`<aside>
    <p class="name">${shortName(name)}</p>
    ${TABS}
  </aside>`;

/** A topic as plain HTML, usable before any script has loaded. The app lays the same card under it. */
export function firstPaint(
  screen: keyof typeof HEADERS,
  topic: Topic,
  { name, samples }: PageData['overview'],
): Markup {
  return html`<div id="${PAGE_PARTS.firstPaint}" data-screen="${screen}">
    ${sidebarHtml(name)}
    <main>
      ${HEADERS[screen](name)}${INTRODUCTION}${cardHtml(topic, samples)}${screen === 'topics' && TABS}
    </main>
  </div>`;
}
