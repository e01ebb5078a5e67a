import { tidyListItem, withoutInvisibles, withoutListMarks } from './tidy';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const NUMBER_IN_LIST = /^(?:\(?(?:\d{1,2}|[a-z])[.)]|[-–—])\s+/;

/** The items in pasted text. Lines that only carry on a sentence stay with their item. */
export function splitListItems(text: string): string[] {
  const lines = withoutInvisibles(text)
    .split(LINE_BREAK)
    .map((line) => line.trim());
  const isList = lines.filter((line) => NUMBER_IN_LIST.test(line)).length > 1;
  const unmarked = (line: string): string =>
    withoutListMarks(isList ? line.replace(NUMBER_IN_LIST, '') : line);
  const hasMarks = lines.some((line) => unmarked(line) !== line);
  // Where the last line has a full stop, one without it was broken by the page.
  const endsSentence = (line = ''): boolean => /[.!?…。]["'”’)]?$/.test(line);
  const hasStops = endsSentence(lines.filter(Boolean).at(-1));

  const items: string[][] = [];
  for (const [at, line] of lines.entries()) {
    const above = lines[at - 1];
    const isLowerCase = line.charAt(0) !== line.charAt(0).toUpperCase();
    const startsItem = hasMarks
      ? unmarked(line) !== line
      : !isLowerCase && (!hasStops || endsSentence(above));
    if (startsItem || !above) items.push([]);
    items.at(-1)?.push(unmarked(line));
  }
  return items.map((item) => tidyListItem(item.join(' '))).filter(Boolean);
}
