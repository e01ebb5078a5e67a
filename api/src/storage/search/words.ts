import { stemmer } from 'stemmer';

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
/** Runs and compounds are bounded, since the database refuses a word of over 2 kB. */
const RUN = String.raw`(?:(?:(?!${LONE})\p{L}){1,40}|(?:(?!${LONE})\p{N}){1,40})`;
const JOINER = String.raw`(?:['&,.‐–-]|(?<=\d) (?=\d{3}\b))`;
const WORD = new RegExp(`${RUN}|${LONE}`, 'gu');
const COMPOUND = new RegExp(`${RUN}(?:${JOINER}?${RUN}){0,7}|${LONE}`, 'gu');

/** A contraction is one word: "won't" does not hold "won". */
const CONTRACTION_MARK = /(?<=[a-z])'(?=(?:t|d|m|re|ve|ll)\b)/g;

/** Drops what people type in more than one way: case, accents, the dots of "U.S." and "'s". */
function fold(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b[a-z](?:\.[a-z])+\b/g, (initials) => initials.replaceAll('.', ''))
    .replace(/(?<=[a-z\d.])'s\b/g, '')
    .replace(CONTRACTION_MARK, '');
}

/** Words that are joined in writing, as in "e-mail", "H-1B" or "1,000". Most have one part. */
export type Compound = { parts: string[]; endsText: boolean };

export function compoundsIn(text: string): Compound[] {
  return Array.from(fold(text).matchAll(COMPOUND), ({ 0: compound, index, input }) => ({
    parts: compound.match(WORD) ?? [],
    endsText: index + compound.length === input.length,
  }));
}

/** The words that find a text. "E-mail" is found by "e", "mail" and "email". */
export function wordsIn(text: string): string[] {
  return compoundsIn(text).flatMap(({ parts }) =>
    parts.length > 1 ? [...parts, parts.join('')] : parts,
  );
}

/** The same words without their endings, for ranking articles. */
export const stemsIn = (text: string): string[] => wordsIn(text).map((word) => stemmer(word));
