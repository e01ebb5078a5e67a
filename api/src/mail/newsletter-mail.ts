import {
  categoryLabel,
  PALETTES,
  type Picture,
  picturePath,
  type Publication,
  spectrumPath,
  type Topic,
} from '@opinion-spectrum/contract';
import { html } from 'hono/html';
import { compile } from 'html-to-text';

import type { Site } from '../pages/site';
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
  { name, publicUrl, postalAddress }: Site & Publication,
  unsubscribeUrl: string,
): Promise<MailMessage> {
  const { accent, muted } = PALETTES.light;
  const bodyWith = (summary: string): Markup =>
    html`<p style="color:${muted}">${categoryLabel(topic.category)}</p>
      ${topic.picture && pictureHtml(topic.picture, publicUrl)}
      ${summaryAndFactsHtml({ ...topic, summary })} ${spectrumHtml(topic)}
      ${button(INVITATION, publicUrl + spectrumPath(topic.id))}`;
  const sender = [name, ...postalAddress.split('\n')].filter(Boolean);
  const footnote = html`${REASON}
    <a href="${unsubscribeUrl}" style="color:${accent}">Unsubscribe</a>
    ${sender.map((line) => html`<br />${line}`)}`;
  // The summary comes first in both parts, since an inbox shows their opening beside the subject.
  const text = `${topic.summary}\n\n${topic.title}\n${toPlainText(`${bodyWith('')}${footnote}`)}\n`;
  return {
    subject: topic.title,
    text: text.trimStart(),
    html: await layOut(
      { name, heading: topic.title, preview: topic.summary },
      bodyWith(topic.summary),
      footnote,
    ),
    headers: {
      // Prepared, because some mailboxes miss the address on a folded line.
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
