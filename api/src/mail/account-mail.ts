import { LINK_MINUTES, type LinkPurpose, MINUTE_MS } from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import { LIFETIME_MS } from '../lib/lifetimes';
import type { Markup } from '../pages/topic-html';
import { button, layOut } from './layout';
import type { MailMessage } from './mailer';

const NOT_YOU = "If you didn't ask for this, you can ignore it. Don't pass it on to anyone.";

function largeCode(code: string): Markup {
  return html`<p style="font-size:32px;font-weight:800;letter-spacing:4px">${code}</p>`;
}

/** What the outbox keeps of a sign-in mail. */
export function signInMailContent(link: string, code: string, purpose: LinkPurpose): string {
  return [link, code, purpose].join(' ');
}

export async function linkMail(content: string, name: string): Promise<MailMessage> {
  // Mail that 0.1.0 queued holds only the link.
  const [link = '', code, purpose] = content.split(' ');
  const { action, subject } =
    purpose === 'new_password'
      ? { action: 'Set a new password', subject: `Set a new ${name} password` }
      : { action: 'Sign in', subject: `Sign in to ${name}` };
  const how = code ? 'Enter this code where you asked for it, or open the link' : 'Open this link';
  const lead = `${how} to ${action.toLowerCase()}. It works once, for ${LINK_MINUTES} minutes.`;
  const proofs = code ? [code, link] : [link];
  return {
    subject,
    linkOrCode: proofs.join(' or '),
    text: `${[lead, ...proofs, NOT_YOU].join('\n\n')}\n`,
    html: await layOut(
      { name, heading: action },
      html`<p>${lead}</p>
        ${code && largeCode(code)} ${button(action, link)}`,
      NOT_YOU,
    ),
  };
}

const NEWSLETTER_CODE = { what: 'newsletter', how: 'in Settings to get each new debate by email' };
const ADDRESS_CODE = { what: 'email address', how: 'in the app to have your reactions counted' };

/** What the outbox keeps of a code that only proves the address. A newsletter's is the bare code. */
export const addressCodeContent = (code: string): string => `${code} address`;

export async function codeMail(content: string, name: string): Promise<MailMessage> {
  const [code = '', purpose] = content.split(' ');
  const { what, how } = purpose ? ADDRESS_CODE : NEWSLETTER_CODE;
  const subject = `Confirm your ${name} ${what}`;
  const lead = `Enter this code ${how}. It works for ${LIFETIME_MS.code / MINUTE_MS} minutes.`;
  return {
    subject,
    linkOrCode: code,
    text: `${lead}\n\n${code}\n\n${NOT_YOU}\n`,
    html: await layOut(
      { name, heading: `Confirm your ${what}` },
      html`<p>${lead}</p>
        ${largeCode(code)}`,
      NOT_YOU,
    ),
  };
}
