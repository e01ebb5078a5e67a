import normalizeUrl from 'normalize-url';

import { parseLink, tidyLink } from './links';

/** Query parameters that say how a reader came to a page, and never which page it is. */
const TRACKING = [
  /^(utm|itm|mtm|pk|piwik|ga|gad|hsa|mc|oly|vero|at|ns)_/i,
  /^((fb|g|d|ms|tw|tt|y)clid|[gw]braid|gclsrc|igshid|rdt_cid|ref_src|_ga|_gl|__?hs\w+|mkt_tok)$/i,
  /^(smid|smtyp|cmp|cmpid|ncid|ocid|icid|mbid|ito|xtor)$/i,
];

/** Search and social sites' outgoing links, which carry the article's own in their query. */
const REDIRECTOR = /^((www\.|news\.)?google(\.[a-z]{2,3}){1,2}\/url|lm?\.facebook\.com\/l\.php)$/;

/** The link that a redirector leads to. Any other link comes back as it is. */
export function directLink(link: string): string {
  const url = parseLink(link);
  if (!url || !REDIRECTOR.test(url.host + url.pathname)) return link;
  const targets = ['url', 'q', 'u'].map((name) => url.searchParams.get(name) ?? '');
  return targets.find((target) => /^https?:$/.test(parseLink(target)?.protocol ?? '')) ?? link;
}

/** Equal for two spellings of one article's address. It is for comparing, and never shown. */
export function linkIdentity(link: string): string {
  const direct = directLink(tidyLink(link));
  try {
    return normalizeUrl(direct, {
      stripProtocol: true,
      stripHash: true,
      removeQueryParameters: TRACKING,
    });
  } catch {
    // A half-typed link equals only itself.
    return direct;
  }
}
