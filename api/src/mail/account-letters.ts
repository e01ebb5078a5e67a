import { MINUTE_MS, PRODUCT_NAME } from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { LIFETIME_MS } from '../lib/lifetimes';
import { button, layOut } from './layout';
import type { Letter } from './mailer';

const NOT_YOU = "If you didn't ask for this, you can ignore it.";

export async function linkLetter(link: string): Promise<Letter> {
  const subject = `Sign in to ${PRODUCT_NAME}`;
  const lead = `Open this link to sign in. It works once, for ${LIFETIME_MS.link / MINUTE_MS} minutes.`;
  return {
    subject,
    gist: link,
    text: `${lead}\n\n${link}\n\n${NOT_YOU}\n`,
    html: await layOut(
      'Sign in',
      html`<p>${lead}</p>
        ${button('Sign in', link)}`,
      NOT_YOU,
    ),
  };
}

export async function codeLetter(code: string): Promise<Letter> {
  const subject = `Confirm your ${PRODUCT_NAME} newsletter`;
  const lead = `Enter this code in Settings to get each new debate by email. It works for ${LIFETIME_MS.code / MINUTE_MS} minutes.`;
  const body = html`<p>${lead}</p>
    <p style="font-size:32px;font-weight:800;letter-spacing:4px">${code}</p>`;
  return {
    subject,
    gist: code,
    text: `${lead}\n\n${code}\n\n${NOT_YOU}\n`,
    html: await layOut('Confirm your newsletter', body, NOT_YOU),
  };
}
