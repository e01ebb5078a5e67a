import normalizeUrl from 'normalize-url';
import { TidyURL } from 'tidy-url';

import { parseLink, tidyLink } from './links';

/** Campaign tags that news sites and advertisers use, besides those that tidy-url lists. */
const MORE_TRACKING =
  /^(utm_.*|(at|ns)_(medium|campaign|source|format|mchannel|link.*)|smid|smtyp|cmp|ocid|icid|ito|xtor|igshid|ref_src|msclkid|(d|tw|tt|y)clid|[gw]braid|gad_source|_ga|_gl)$/i;

/** Where a redirecting or AMP link leads, without its known tracking. */
export function directLink(link: string): string {
  return /^https?:$/.test(parseLink(link)?.protocol ?? '') ? TidyURL.clean(link).url : link;
}

/** Equal for two spellings of one article's address. It is for comparing, and never shown. */
export function linkIdentity(link: string): string {
  const tidy = tidyLink(link);
  try {
    return normalizeUrl(directLink(tidy), {
      stripProtocol: true,
      stripHash: true,
      removeQueryParameters: [MORE_TRACKING],
    });
  } catch {
    // A half-typed link equals only itself.
    return tidy;
  }
}
