import isEmail from 'validator/lib/isEmail.js';

import { parseLink } from './links';
import { tidyLine } from './tidy';

/** Quotes, "%" and "!" would give one mailbox endless spellings, or route mail on through it. */
const PLAIN_MAILBOX = { allow_utf8_local_part: false, blacklisted_chars: '"%!' };

export function isEmailAddress(text: string): boolean {
  // The validator throws on half a surrogate pair.
  return !/[\uD800-\uDFFF]/u.test(text) && isEmail(text, PLAIN_MAILBOX);
}

/** Lower case, with an international domain in the ASCII form that mail servers take. */
export function tidyEmailAddress(typed: string): string {
  const address = tidyLine(typed)
    .toLowerCase()
    .replace(/^mailto:/, '');
  if (!isEmailAddress(address)) return address;
  const [mailbox, domain] = address.split('@');
  return `${mailbox}@${parseLink(`https://${domain}`)?.hostname ?? ''}`;
}
