import { stemsIn } from '../search/words';

/** Each use of a word is a lexeme of its own, so a query can count them. A stem holds no punctuation. */
export const lexemeOf = (stem: string, use = 1): string =>
  use === 1 ? `'${stem}'` : `'${stem}#${use}'`;

/** An article's words as the text of a tsvector. */
export function termsOf(headline: string, excerpt: string): string {
  const uses = new Map<string, number>();
  const lexemes = stemsIn(`${headline}\n${excerpt}`).map((stem) => {
    const use = (uses.get(stem) ?? 0) + 1;
    uses.set(stem, use);
    return lexemeOf(stem, use);
  });
  return lexemes.join(' ');
}
