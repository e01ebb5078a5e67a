import { categoryLabel, PALETTES, spectrumPath, type Topic } from '@opinion-spectrum/contract';
import { html } from 'hono/html';
import { compile } from 'html-to-text';

import { spectrumHtml, summaryAndFactsHtml } from '../pages/topic-html';
import { button, layOut } from './layout';
import type { MailMessage } from './mailer';

const REASON = 'You get this because you subscribed in Settings.';
const INVITATION = 'React and compare';

const toPlainText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { linkBrackets: false } },
    { selector: 'h2', options: { uppercase: false } },
    { selector: 'h3', format: 'block' },
  ],
});

export async function newsletterMail(
  topic: Topic,
  publicUrl: string,
  unsubscribeUrl: string,
): Promise<MailMessage> {
  const { accent, muted } = PALETTES.light;
  const body = html`<p style="color:${muted}">${categoryLabel(topic.category)}</p>
    ${summaryAndFactsHtml(topic)} ${spectrumHtml(topic)}
    ${button(INVITATION, publicUrl + spectrumPath(topic.id))}`;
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
