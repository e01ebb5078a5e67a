import {
  categoryLabel,
  endLabels,
  PAGE_PARTS,
  POSITIONS,
  spectrumPath,
  type Topic,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { type Markup, summaryAndFactsHtml, timeHtml } from './topic-html';

function articleOf(topic: Topic, isSample: boolean): Markup {
  const { left, right } = endLabels(topic);
  return html`<article tabindex="0" data-category="${topic.category}">
    <p class="labels">
      <b>${categoryLabel(topic.category)}</b>
      ${timeHtml(topic.publishAt)} ${isSample && html`<b class="sample">${WORDING.sample}</b>`}
    </p>
    <h1 dir="auto">${topic.title}</h1>
    ${summaryAndFactsHtml(topic)}
    <h2>${WORDING.fourOpinions}</h2>
    <div class="track">${POSITIONS.map(() => html`<span></span>`)}</div>
    <p class="ends"><span dir="auto">${left}</span><span dir="auto">${right}</span></p>
    <a class="button" href="${spectrumPath(topic.id)}">${WORDING.spectrum}</a>
    ${isSample && html`<p class="notice">${WORDING.samples}</p>`}
  </article>`;
}

/** Only pictures of controls, which hold their places until the app brings the real ones. */
const HEADERS = {
  topics: html`<header aria-hidden="true">
    <p class="name"><span>${WORDING.spectrum}</span><span>Topics</span></p>
    <p class="chips"><b>${WORDING.filter}</b><b class="all">${WORDING.allTopics}</b></p>
  </header>`,
  topic: html`<header aria-hidden="true"><p class="title">Topic</p></header>`,
};

/** A topic as plain HTML, readable before any script has loaded. The app lays the same card under it. */
export function firstPaint(screen: keyof typeof HEADERS, topic: Topic, isSample: boolean): Markup {
  return html`<div id="${PAGE_PARTS.firstPaint}" data-screen="${screen}">
    <aside aria-hidden="true"><p class="name">${WORDING.spectrum}</p></aside>
    <main>${HEADERS[screen]}${articleOf(topic, isSample)}</main>
  </div>`;
}
