import { compile } from 'html-to-text';

/** Only the opening of an article is ever used. */
const MOST_MARKUP_READ = 8000;
const LONGEST_EXCERPT = 400;

/** Elements that the library would otherwise decorate with bullets, capitals or quote marks. */
const PLAIN_BLOCKS = [
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
  'ul',
  'ol',
  'li',
  'blockquote',
  'td',
  'th',
];

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'lineBreak' },
    ...PLAIN_BLOCKS.map((selector) => ({ selector, format: 'block' })),
  ],
});

export function withoutMarkup(html = ''): string {
  return convert(html.slice(0, MOST_MARKUP_READ));
}

/** For fields that are meant to be plain, in which blog software still writes `&#8216;`. */
export function withoutEntities(text = ''): string {
  return withoutMarkup(text.replaceAll('<', '&lt;'));
}

/**
 * For a title that may be HTML or plain text. Only a tag that is closed, or needs no closing, is
 * markup: "<Editorial> A budget" keeps its first word.
 */
export function withoutClosedTags(written = ''): string {
  const text = written.slice(0, MOST_MARKUP_READ);
  const closed = Array.from(text.toLowerCase().matchAll(/<\/([\w:-]+)\s*>/g), ([, name]) => name);
  const tags = new Set([...closed, 'br', 'hr', 'img', 'wbr']);
  return withoutMarkup(
    text.replace(/<(\/?)([\w:-]*)/g, (opening, slash: string, name: string) =>
      tags.has(name.toLowerCase()) ? opening : `&lt;${slash}${name}`,
    ),
  );
}

export const excerptOf = (text: string): string => oneLine(text, LONGEST_EXCERPT);

/** One line of at most `longest` characters, with nothing that the database cannot store. */
export function oneLine(text: string, longest: number): string {
  const line = text
    .slice(0, MOST_MARKUP_READ)
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  const characters = [...line];
  return characters.length <= longest ? line : `${characters.slice(0, longest - 1).join('')}…`;
}
