import { stemmer } from 'stemmer';

/** The words of a text, spelled alike whatever their case, accents, dots or ending. */
export function termsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/['’]s\b|['’]/g, '')
    .replace(/\b(?:[a-z]\.){2,}/g, (initials) => `${initials.replaceAll('.', '')} `);
  return (folded.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => stemmer(word));
}
