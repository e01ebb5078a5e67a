type Source = { publication: string; byline?: string | null };

const STAND_IN = '[source]';

/** The text without the publication's or the author's name, where it spells one out. */
export function withoutSource(text: string, { publication, byline }: Source): string {
  const names = [publication, byline ?? '']
    .map((name) => name.trim().replace(/^(the|by)\s+/i, ''))
    .filter(Boolean)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  if (names.length === 0) return text;
  // Case counts, so that a magazine called Reason leaves "for this reason" alone.
  const mention = new RegExp(`(?<!\\w)([Tt]he )?(${names.join('|')})(?!\\w)`, 'g');
  return text.replace(mention, STAND_IN);
}
