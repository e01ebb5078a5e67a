import { LONGEST } from '@opinion-spectrum/contract';
import { directLink } from '@opinion-spectrum/contract/rules';

import { ReadProblem } from './read-problem';

/** The link as an absolute http or https address without credentials, or null. */
export function webAddress(link: string | undefined, base?: URL): URL | null {
  if (!link || !URL.canParse(link, base?.href)) return null;
  const url = new URL(link, base);
  const isWeb = url.protocol === 'https:' || url.protocol === 'http:';
  return isWeb && !url.username && !url.password && url.href.length <= LONGEST.link ? url : null;
}

/** The article's own link, where a known redirector wraps it. Any other link stays as it is. */
export function unwrapped(link: URL): URL {
  return webAddress(directLink(link.href)) ?? link;
}

/** An address as people paste it: also bare, or with the `feed:` scheme. */
export function typedAddress(typed: string): URL | null {
  const link = typed.trim().replace(/^feed:(\/\/)?/i, '');
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(link);
  return webAddress(hasScheme ? link : `https://${link}`);
}

export function requireAddress(typed: string): URL {
  const url = typedAddress(typed);
  if (url) return url;
  throw new ReadProblem(
    'Enter a web address such as https://example.org, with no user name or password.',
  );
}
