import { LONGEST } from '@opinion-spectrum/contract';

import { FeedProblem } from './feed-problem';

/** The link as an absolute http or https address without credentials, or null. */
export function webAddress(link: string | undefined, base?: URL): URL | null {
  if (!link || !URL.canParse(link, base?.href)) return null;
  const url = new URL(link, base);
  const isWeb = url.protocol === 'https:' || url.protocol === 'http:';
  return isWeb && !url.username && !url.password && url.href.length <= LONGEST.link ? url : null;
}

/** One spelling for a feed's address, which people also paste bare or with the `feed:` scheme. */
export function feedAddress(typed: string): URL {
  const link = typed.replace(/^feed:(\/\/)?/, '');
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(link);
  const url = webAddress(hasScheme ? link : `https://${link}`);
  if (!url) {
    throw new FeedProblem(
      'Enter a web address such as https://example.org/feed, with no user name or password.',
    );
  }
  url.hash = '';
  return url;
}
