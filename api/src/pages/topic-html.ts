import {
  type Ends,
  type Fact,
  type NoFields,
  type Opinion,
  PALETTES,
  positionLabel,
  shownOpinion,
  siteOf,
  type Topic,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const palette = PALETTES.light;

/** On the server's page, a script rewrites this in the reader's zone. */
export function timeHtml(time: string): Markup {
  return html`<time datetime="${time}">${time.slice(0, 10)}</time>`;
}

export function correctionHtml({ text, at }: Topic['corrections'][number]): Markup {
  return html`<div role="note">
    <b>${WORDING.correction}, ${timeHtml(at)}</b>
    <p dir="auto">${text}</p>
  </div>`;
}

function factHtml({ text, sourceUrl, ...rest }: Omit<Fact, 'id'>): Markup {
  rest satisfies NoFields;
  return html`<li>
    <div>
      <p dir="auto">${text}</p>
      ${sourceUrl && html`<a href="${sourceUrl}" target="_blank">${siteOf(sourceUrl)}</a>`}
    </div>
  </li>`;
}

/** The summary, any corrections and the Quick Facts, for the server's page, RSS and the newsletter. */
export function summaryAndFactsHtml(topic: Topic): Markup {
  return html`${topic.summary && html`<p class="summary" dir="auto">${topic.summary}</p>`}
    ${topic.corrections.map(correctionHtml)}
    <h2>${WORDING.quickFacts}</h2>
    <ol>
      ${topic.facts.map(factHtml)}
    </ol>`;
}

function opinionHtml(opinion: Opinion, ends: Ends): Markup {
  const { position, headline, credits, paywallMark, bullets, link, ...rest } =
    shownOpinion(opinion);
  rest satisfies NoFields;
  const card = `margin:12px 0;padding:16px;border-radius:16px;background:${palette.card}`;
  const label = `margin:0;font-weight:800;color:${palette[`position${position}`]}`;
  const source = credits.concat(paywallMark ?? []).join(' · ');
  return html`<div style="${card}">
    <p style="${label}">${positionLabel(position, ends)}</p>
    <h3 style="margin:4px 0">${headline}</h3>
    <p style="margin:0;color:${palette.muted}">${source}</p>
    <ul>
      ${bullets.map((bullet) => html`<li>${bullet}</li>`)}
    </ul>
    <p><a href="${link.url}" style="color:${palette.accent}">${link.label}</a></p>
  </div>`;
}

/** The four opinions, for RSS and the newsletter. Neither has a style sheet. */
export function spectrumHtml(topic: Topic): Markup {
  return html`<h2>${WORDING.spectrum}</h2>
    ${topic.opinions.map((opinion) => opinionHtml(opinion, topic))}`;
}
