import {
  endLabels,
  type NoFields,
  type Opinion,
  PAGE_PARTS,
  type PageData,
  type Position,
  positionLabel,
  POSITIONS,
  SHORT_HEADLINE,
  shownOpinion,
  spectrumPath,
  type Topic,
  topicPath,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { sidebarHtml } from './first-paint';
import { correctionHtml, type Markup } from './topic-html';

const step = (position: Position, by: number): Position | undefined =>
  POSITIONS[POSITIONS.indexOf(position) + by];

function barHtml(topic: Topic, current: Position): Markup {
  const { left, right } = endLabels(topic);
  const further = (by: number): string => spectrumPath(topic.id, step(current, by) ?? current);
  const stopHtml = (position: Position): Markup =>
    html`<a
      href="${spectrumPath(topic.id, position)}"
      aria-label="${positionLabel(position, topic)}"
      aria-current="${position === current ? 'page' : 'false'}"
    ></a>`;
  return html`<nav class="bar" aria-label="${WORDING.spectrum}">
    <div class="stops">${POSITIONS.map(stopHtml)}</div>
    <a href="${further(-1)}">‹ <bdi>${left}</bdi></a>
    <a href="${further(1)}"><bdi>${right}</bdi> ›</a>
  </nav>`;
}

function cardHtml(topic: Topic, opinion: Opinion, isSample: boolean): Markup {
  const { position, headline, credits, paywallMark, bullets, link, ...rest } =
    shownOpinion(opinion);
  rest satisfies NoFields;
  return html`<article tabindex="0" style="--side: var(--position${position})">
    <p class="credits">
      <b dir="auto">${positionLabel(position, topic)}</b>
      ${credits.map((credit) => html`<span dir="auto">${credit}</span> `)}
    </p>
    <h2 dir="auto" class="${headline.length <= SHORT_HEADLINE ? 'short' : ''}">${headline}</h2>
    <ul>
      ${bullets.map((bullet) => html`<li><p dir="auto">${bullet}</p></li>`)}
    </ul>
    <p class="original"><a href="${link.url}" target="_blank">${link.label}</a> ${paywallMark}</p>
    ${topic.corrections.map(correctionHtml)}
    ${isSample && html`<p class="notice">${WORDING.samples}</p>`}
  </article>`;
}

function onwardHtml(topic: Topic, current: Position): Markup {
  const next = step(current, 1);
  return next
    ? html`<a href="${spectrumPath(topic.id, next)}">Next: ${positionLabel(next, topic)}</a>`
    : html`<a href="${topicPath(topic.id)}">Back to the topic</a>`;
}

/** An opinion as plain HTML. Reacting needs the app, so a link onward holds the reactions' place. */
export function opinionPage(
  topic: Topic,
  opinion: Opinion,
  { name, samples }: PageData['overview'],
): Markup {
  return html`<div id="${PAGE_PARTS.firstPaint}" data-screen="spectrum">
    ${sidebarHtml(name)}
    <main>
      <header>
        <a class="back" href="${topicPath(topic.id)}" aria-label="Back"></a>
        <h1 dir="auto">${topic.title}</h1>
        <a class="facts" href="${topicPath(topic.id)}" aria-label="${WORDING.quickFacts}">Facts</a>
      </header>
      ${barHtml(topic, opinion.position)} ${cardHtml(topic, opinion, samples)}
      <footer>${onwardHtml(topic, opinion.position)}</footer>
    </main>
  </div>`;
}
