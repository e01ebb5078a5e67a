/** Trims a pasted link and lowers its scheme. The rest stays as typed, since paths are case-sensitive. */
export function tidyLink(link: string): string {
  return link.trim().replace(/^[a-z][a-z\d+.-]*:/i, (scheme) => scheme.toLowerCase());
}

function parse(link: string): URL | null {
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
  const url = parse(tidy);
  if (url && url.protocol !== 'https:') return `Use an https:// link, not ${url.protocol}`;
  if (!url || !/^https:\/\/[^/]/.test(tidy)) return 'Enter a whole link that starts with https://';
  if (/\s/.test(tidy)) return 'A link cannot contain spaces.';
  if (url.username || url.password) return 'Remove the user name and password from this link.';
  return null;
}

/** Equal for two spellings of one article's address. */
export function linkIdentity(link: string): string {
  const url = parse(link.trim());
  return url ? `${url.host}${url.pathname.replace(/\/$/, '')}${url.search}` : link.trim();
}
