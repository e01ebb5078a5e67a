import { withoutInvisibles } from './tidy';

const DOMAIN_OR_IP = /^(?:[^\s.,;!*'"()&$=+~`{}]+\.)+[^\s.,;!*'"()&$=+~`{}]+\.?$|^\[.+\]$/;

/** Mends the slips of pasting and typing whose meaning is plain. The path and query stay as typed. */
export function tidyLink(link: string): string {
  return withoutInvisibles(link)
    .replace(/[\u200E\u200F\u2066-\u2069]/g, '')
    .trim()
    .replace(/^(?:\u200C|\u200D)|(?:\u200C|\u200D)$/g, '')
    .replace(/^[<"“](.*)[>"”]$/, '$1')
    .trim()
    .replace(/^(?:https?:\/\/\s*)+(?=https?:?\/\/)/i, '')
    .replace(/^(https?)(?:;?\/\/|:\/+)/i, '$1://')
    .replace(/^[a-z][a-z\d+.-]*:/i, (scheme) => scheme.toLowerCase())
    .replace(/^https?:\/\/[^/?#]*/, (origin) => origin.replaceAll(',', '.'));
}

export function parseLink(link: string): URL | null {
  try {
    return new URL(link);
  } catch {
    return null;
  }
}

/** Why readers can't be sent to this link, or null if they can. */
export function linkProblem(link: string): string | null {
  const tidy = tidyLink(link);
  if (!tidy) return 'Add the link.';
  const url = parseLink(tidy);
  if (url && url.protocol !== 'https:') return `Use an https:// link, not ${url.protocol}`;
  if (!url || !/^https:\/\/[^/]/.test(tidy)) return 'Enter a whole link that starts with https://';
  if (/\s/.test(tidy)) return 'A link cannot contain spaces.';
  if (url.username || url.password) return 'Remove the user name and password from this link.';
  if (!DOMAIN_OR_IP.test(url.hostname))
    return `“${url.hostname}” is not a whole site name, such as example.org.`;
  return null;
}
