import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Room for the longest emoji sequences, but not for endless combining marks. */
const MOST_CODE_UNITS_PER_CHARACTER = 16;

/** Characters as a person sees them: a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsWithin(text: string, longest: number): boolean {
  if (text.length <= longest) return true;
  return text.length <= longest * MOST_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= longest;
}
