/** Characters that draw nothing and mean nothing. Joiners and direction marks, which do, stay. */
const INVISIBLE =
  /[\u0001-\u0008\u000E-\u001F\u007F-\u0084\u0086-\u009F\u00AD\u200B\u202A-\u202E\u2060-\u2064\uFEFF\uFFFC]/g;
const SPACES = /[\s\u0085\u2800\u3164\uFFA0]+/g;
const ONLY_MARKS =
  /^(?:[ \u200C\u200E\u200F\u061C\u115F\u1160\u180E\u2066-\u2069]|\u200D|[\u034F\uFE00-\uFE0F])*$/;

/** U+F0A7, U+F0B7, U+F0D8 and U+F0FC are Word's bullets. */
const BULLET_SIGN = /^[•◦‣⁃∙●○▪▫■□►▶➢➤✓✔\uF0A7\uF0B7\uF0D8\uF0FC](?!\uFE0F)\s*/;
/** A dash before a figure may be a minus, unless a tab follows it. */
const DASH = /^(?:[*·]\s+|[-–—+o]\t\s*|[-–—]\s+(?![\s\d$€£.]))/;
/** "2024. A year" and "J. Doe" are not lists, and nor by itself is "1. FC Köln" or "6. attack". */
const NUMBER =
  /^(?:\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)]\t|\(?\d{1,2}\)\s|\d{1,2}\.\s+(?![A-Z]{2}|[\s\da-z]))\s*/;

export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** One line with single spaces. Text that shows nothing is empty. */
export function tidyLine(text: string): string {
  const line = withoutInvisibles(text).replace(SPACES, ' ').trim();
  return ONLY_MARKS.test(line) ? '' : line;
}

/** Keeps the blank lines between paragraphs. */
export function tidyParagraphs(text: string): string {
  return text
    .split(/\n[^\S\n]*\n/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n\n');
}

export function withoutListMarks(text: string): string {
  let rest = withoutInvisibles(text).trim();
  for (let before = ''; rest !== before;) {
    before = rest;
    rest = rest.replace(BULLET_SIGN, '').replace(DASH, '').replace(NUMBER, '');
  }
  return rest;
}

/** A bullet or fact, without the mark of the list that it was copied from. */
export function tidyListItem(text: string): string {
  // Before, while a tab still tells a mark from a word, and after, so that tidy text stays as it is.
  return tidyLine(withoutListMarks(tidyLine(withoutListMarks(text))));
}
