import { stemsIn } from '../search/words';

/** A tsvector's labels for where a word stands. */
export const IN_HEADLINE = 'A';
export const IN_EXCERPT = 'D';

/** A text's distinct stems, quoted for a tsvector or tsquery. A stem holds no punctuation. */
export const lexemesIn = (text: string): string[] =>
  Array.from(new Set(stemsIn(text)), (stem) => `'${stem}'`);

/** An article's words as the text of a tsvector. */
export function termsOf(headline: string, excerpt: string): string {
  return [
    ...lexemesIn(headline).map((lexeme) => `${lexeme}:1${IN_HEADLINE}`),
    ...lexemesIn(excerpt).map((lexeme) => `${lexeme}:2${IN_EXCERPT}`),
  ].join(' ');
}
