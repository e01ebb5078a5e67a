import pluralize from 'pluralize';
import { stemmer } from 'stemmer';

import { compoundsIn } from './words';

/** A title's words are stored a second time, after this mark. */
export const IN_TITLE = '^';

const SMALL_WORDS = new Set(
  'a about an and are as at be by for from in is it of on or the to vs was with'.split(' '),
);

/** The stemmer alone would go too far, and confuse "use" with "US" or "university" with "universe". */
function formsOf(word: string): string[] {
  if (word.length < 3) return [word];
  const singular = pluralize.singular(word);
  const stem = stemmer(word);
  const root = singular.replace(/(ied|yed|ying|y|ed|ing|e)$/, '').replace(/([a-z])\1$/, '$1');
  const endings = /(ied|yed|ying|y)$/.test(singular)
    ? ['y', 'ys', 'yed', 'ying', 'ies', 'ied']
    : ['', 's', 'e', 'es', 'ed', 'ing'];
  const verbForms = [root, root.replace(/[a-z]$/, '$&$&')]
    .flatMap((start) => endings.map((ending) => start + ending))
    .filter((form) => form.length >= 3 && stemmer(form) === stem);
  return [word, singular, pluralize.plural(singular), `${singular}s`, ...verbForms];
}

// These write PostgreSQL's tsquery. A word holds no quote or backslash, so it needs no escape.
const anyOf = (queries: string[]): string => `(${queries.join(' | ')})`;
const allOf = (queries: string[]): string => `(${queries.join(' & ')})`;
const quoted = (word: string): string => `'${word}'`;
const inTitle = (query: string): string => query.replace(/'(.*?)'/g, quoted(`${IN_TITLE}$1`));
const butNot = (query: string, ...others: string[]): string => `${query} & !${anyOf(others)}`;

/** The last word is open, which means that it may be unfinished, unless punctuation closes it. */
type Word = { text: string; forms: string[]; isOpen: boolean };
/** "E-mail" matches as "email", or as both "e" and "mail". A plain word has no parts. */
export type Term = { joined: Word; parts: Word[] };

export function termsIn(query: string): Term[] {
  const wordOf = (text: string, isOpen: boolean): Word => ({ text, forms: formsOf(text), isOpen });
  return compoundsIn(query).map(({ parts, endsText }) => ({
    joined: wordOf(parts.join(''), endsText),
    parts:
      parts.length > 1 ? parts.map((part, at) => wordOf(part, endsText && !parts[at + 1])) : [],
  }));
}

function matching({ text, forms, isOpen }: Word): string {
  const listed = [...new Set(forms)].filter((form) => !(isOpen && form.startsWith(text)));
  return anyOf(listed.map(quoted).concat(isOpen ? `${quoted(text)}:*` : []));
}

function everyWord(terms: Term[], queryOf: (word: Word) => string): string {
  const queries = terms.map(({ joined, parts }) =>
    parts.length > 0 ? anyOf([queryOf(joined), allOf(parts.map(queryOf))]) : queryOf(joined),
  );
  return allOf([...new Set(queries)]);
}

function withoutSmallWords(typed: Term[]): Term[] {
  const others = typed.filter(({ joined }) => !SMALL_WORDS.has(joined.text));
  return others.length > 0 ? others : typed;
}

/** A query for each rank, best first. No topic matches two. Null is a rank with nothing to add. */
export type Ranks = (string | null)[];

/** What a looser query adds to a stricter one: in titles, then elsewhere. */
function addedBy(looser: string, stricter: string): Ranks {
  if (looser === stricter) return [null, null];
  return [butNot(inTitle(looser), stricter), butNot(looser, stricter, inTitle(looser))];
}

/** Titles rank above other text, whole words above beginnings, and all words above the main ones. */
export function typedRanks(typed: Term[]): Ranks {
  const whole = everyWord(typed, (word) => matching({ ...word, isOpen: false }));
  const begun = everyWord(typed, matching);
  return [
    inTitle(whole),
    inTitle(butNot(begun, whole)),
    butNot(whole, inTitle(begun)),
    butNot(begun, whole, inTitle(begun)),
    ...addedBy(everyWord(withoutSmallWords(typed), matching), begun),
  ];
}

/** The ranks after those, for topics that match only with a word spelled another way. */
export function correctedRanks(typed: Term[], spellings: Map<string, string[]>): Ranks {
  const main = withoutSmallWords(typed);
  const corrected = everyWord(main, (word) =>
    matching({ ...word, forms: word.forms.concat(spellings.get(word.text) ?? []) }),
  );
  return addedBy(corrected, everyWord(main, matching));
}
