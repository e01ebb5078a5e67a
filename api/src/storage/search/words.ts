import pluralize from 'pluralize';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Emoji, and scripts that are written without spaces, count as one word for each character. */
const LONE = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{Extended_Pictographic}]`;
const RUN = String.raw`(?:(?!${LONE})[\p{L}\p{N}])+`;
const WORD = new RegExp(`${RUN}|${LONE}`, 'gu');
const COMPOUND = new RegExp(`${RUN}(?:['&,.‐-]${RUN})*|${LONE}`, 'gu');
const JOINER = /['&,.‐-]/;

/** Drops what people type in more than one way: case, accents, the dots of "U.S." and "'s". */
function fold(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b[a-z](?:\.[a-z])+\b/g, (initials) => initials.replaceAll('.', ''))
    .replace(/(?<=[a-z\d.])'s\b/g, '');
}

/** The words that find a text. "E-mail" is found by "e", "mail" and "email". */
export function wordsIn(text: string): string[] {
  const words: string[] = [];
  for (const token of fold(text).match(COMPOUND) ?? []) {
    if (!JOINER.test(token)) words.push(token);
    else {
      const parts = token.split(JOINER);
      words.push(...parts, parts.join(''));
    }
  }
  return words;
}

/** One word of a search: any of its `forms` matches, as does any word that begins with `start`. */
export type Term = { forms: string[]; start?: string };

/** A stemmer would go too far, and confuse "use" with "US" or "university" with "universe". */
function singularAndPlural(word: string): string[] {
  if (word.length < 3) return [word];
  const singular = pluralize.singular(word);
  return [...new Set([word, singular, pluralize.plural(singular), `${singular}s`])];
}

/** The last word may be unfinished, unless punctuation closes it. */
export function termsOf(query: string): Term[] {
  const folded = fold(query);
  const words = folded.match(WORD) ?? [];
  return words.map((word, index) => {
    const isOpen = index === words.length - 1 && folded.endsWith(word);
    return { forms: singularAndPlural(word), start: isOpen ? word : undefined };
  });
}
