import {
  categoryLabel,
  type Opinion,
  PALETTES,
  positionLabel,
  spectrumPath,
  type Topic,
  WORDING,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { button, layOut, type Markup } from './layout';
import type { MailMessage } from './mailer';

const REASON = 'You get this because you subscribed in Settings.';
const INVITATION = 'React and compare';
const palette = PALETTES.light;

function creditOf({ publication, byline, paywalled }: Opinion): string {
  return [publication, byline, paywalled && 'Paywall'].filter(Boolean).join(' · ');
}

function asText(topic: Topic, spectrumUrl: string, unsubscribeUrl: string): string {
  const facts = topic.facts.map(
    ({ text, sourceUrl }) => `- ${text}${sourceUrl ? `\n  Source: ${sourceUrl}` : ''}`,
  );
  const opinions = topic.opinions.map((opinion) =>
    [
      `${positionLabel(opinion.position, topic)}: ${opinion.headline}`,
      creditOf(opinion),
      ...opinion.bullets.map((bullet) => `- ${bullet}`),
      `${WORDING.readOriginal}: ${opinion.url}`,
    ].join('\n'),
  );
  const paragraphs = [
    `${topic.title}\n${categoryLabel(topic.category)}`,
    topic.summary,
    topic.correction && `${WORDING.correction}: ${topic.correction}`,
    [WORDING.quickFacts, ...facts].join('\n'),
    WORDING.spectrum,
    ...opinions,
    `${INVITATION}: ${spectrumUrl}`,
    `${REASON}\nUnsubscribe: ${unsubscribeUrl}`,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

function anchor(label: string, url: string): Markup {
  return html`<a href="${url}" style="color:${palette.accent}">${label}</a>`;
}

function opinionCard(opinion: Opinion, topic: Topic): Markup {
  const card = `margin:12px 0;padding:16px;border-radius:16px;background:${palette.card}`;
  const label = `margin:0;font-weight:800;color:${palette[`position${opinion.position}`]}`;
  return html`<div style="${card}">
    <p style="${label}">${positionLabel(opinion.position, topic)}</p>
    <h3 style="margin:4px 0">${opinion.headline}</h3>
    <p style="margin:0;color:${palette.muted}">${creditOf(opinion)}</p>
    <ul>
      ${opinion.bullets.map((bullet) => html`<li>${bullet}</li>`)}
    </ul>
    ${anchor(WORDING.readOriginal, opinion.url)}
  </div>`;
}

function asHtml(topic: Topic, spectrumUrl: string, unsubscribeUrl: string): Promise<string> {
  const facts = topic.facts.map(
    ({ text, sourceUrl }) => html`<li>${text} ${sourceUrl && anchor('Source', sourceUrl)}</li>`,
  );
  const body = html`<p style="color:${palette.muted}">${categoryLabel(topic.category)}</p>
    <p>${topic.summary}</p>
    ${topic.correction && html`<p><strong>${WORDING.correction}:</strong> ${topic.correction}</p>`}
    <h2>${WORDING.quickFacts}</h2>
    <ul>
      ${facts}
    </ul>
    <h2>${WORDING.spectrum}</h2>
    ${topic.opinions.map((opinion) => opinionCard(opinion, topic))}
    ${button(INVITATION, spectrumUrl)}`;
  return layOut(topic.title, body, html`${REASON} ${anchor('Unsubscribe', unsubscribeUrl)}`);
}

export async function newsletterMail(
  topic: Topic,
  publicUrl: string,
  unsubscribeUrl: string,
): Promise<MailMessage> {
  const spectrumUrl = publicUrl + spectrumPath(topic.id);
  return {
    subject: topic.title,
    text: asText(topic, spectrumUrl, unsubscribeUrl),
    html: await asHtml(topic, spectrumUrl, unsubscribeUrl),
    headers: {
      // Prepared, because some mailboxes miss the address on a folded line.
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
