export type OpinionSource = { publication: string; byline?: string | null };

/** One way in which a text may name a source. */
export type SourceName = {
  text: string;
  /** `short` is a publication's last word, which names it only after "the", as in "the Post". */
  kind: 'whole' | 'surname' | 'short' | 'initials';
};

const LEADING_WORDS = /^((by|the|dr|prof|sen|rep|gov|rev)\.?\s+)+/i;
const PUBLICATION_SUFFIX =
  /(\s+(news|opinions?|magazine|online)|\.(com|org|net)|\s*\(.*|\s[-–—|:]\s.*)$/i;
const BYLINE_SEPARATOR = /[,;&|/()·]|\s(?:and|with|for|[-–—])\s/i;
/** A part of a byline that ends like this names a job or a team, and has no surname. */
const ROLE =
  /\b(board|columnist|contributor|correspondent|desk|director|editor|editorial|fellow|opinion|president|professor|reporter|staff|team|writer|jr|sr)s?\.?$/i;

/** Initials that usually stand for something else. */
const COMMON_INITIALS = /^(AI|DC|EU|IT|LA|MP|NY|NYC|PM|TV|UK|UN|US|USA|VP)$/;

const tidy = (name: string): string => name.trim().replace(/\s+/g, ' ').replace(LEADING_WORDS, '');
const lastWord = (name: string): string => name.slice(name.lastIndexOf(' ') + 1);

function initialsOf(name: string): string {
  const initials = name
    .split(' ')
    .map((word) => (/^\p{Lu}{2,3}$/u.test(word) ? word : (/^\p{L}/u.exec(word)?.[0] ?? '')))
    .join('')
    .toUpperCase();
  return COMMON_INITIALS.test(initials) ? '' : initials;
}

function publicationNames(publication: string): SourceName[] {
  const bare = publication.replace(PUBLICATION_SUFFIX, '');
  return [
    { text: publication, kind: 'whole' },
    { text: bare, kind: 'whole' },
    { text: bare.includes(' ') ? lastWord(bare) : '', kind: 'short' },
    { text: initialsOf(publication), kind: 'initials' },
    { text: initialsOf(bare), kind: 'initials' },
  ];
}

function authorNames(author: string): SourceName[] {
  const whole = { text: author, kind: 'whole' } as const;
  if (!author.includes(' ')) return ROLE.test(author) ? [] : [whole];
  const isPerson = !ROLE.test(author) && !/\s(of|at|on)\s/i.test(author);
  return isPerson ? [whole, { text: lastWord(author), kind: 'surname' }] : [whole];
}

export function namesOf({ publication, byline }: OpinionSource): SourceName[] {
  const authors = (byline ?? '').split(BYLINE_SEPARATOR).map(tidy);
  const names = [...publicationNames(tidy(publication)), ...authors.flatMap(authorNames)];
  return names.filter(({ text }) => text.length > 1);
}
