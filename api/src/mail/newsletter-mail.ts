import {
  categoryLabel,
  PALETTES,
  type Picture,
  picturePath,
  spectrumPath,
  type Topic,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';
import { compile } from 'html-to-text';

import { type Markup, spectrumHtml, summaryAndFactsHtml } from '../pages/topic-html';
import { button, layOut } from './layout';
import type { MailMessage } from './mailer';

const REASON = 'You get this because you subscribed in Settings.';
const INVITATION = 'React and compare';

const toPlainText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { linkBrackets: false } },
    { selector: '.picture', format: 'skip' },
    { selector: 'h2', options: { uppercase: false } },
    { selector: 'h3', format: 'block' },
  ],
});

/** The address is the same for every reader, so it does not say whose mail was opened. */
function pictureHtml(picture: Picture, publicUrl: string): Markup {
  return html`<div class="picture" style="color:${PALETTES.light.muted};font-size:13px">
    <img
      src="${publicUrl}${picturePath(picture, 'preview')}"
      alt="${picture.alt}"
      width="600"
      style="display:block;max-width:100%;height:auto;border-radius:16px"
    />
    ${picture.credit}
  </div>`;
}

export async function newsletterMail(
  topic: Topic,
  publicUrl: string,
  unsubscribeUrl: string,
): Promise<MailMessage> {
  const { accent, muted } = PALETTES.light;
  const body = html`<p style="color:${muted}">${categoryLabel(topic.category)}</p>
    ${topic.picture && pictureHtml(topic.picture, publicUrl)} ${summaryAndFactsHtml(topic)}
    ${spectrumHtml(topic)} ${button(INVITATION, publicUrl + spectrumPath(topic.id))}`;
  const footnote = html`${REASON}
    <a href="${unsubscribeUrl}" style="color:${accent}">Unsubscribe</a>`;
  return {
    subject: topic.title,
    text: `${topic.title}\n${toPlainText(`${body}${footnote}`)}\n`,
    html: await layOut(topic.title, body, footnote),
    headers: {
      // Prepared, because some mailboxes miss the address on a folded line.
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
