import { namesOf, type OpinionSource, type SourceName } from './source-names';

export type { OpinionSource };

const HIDDEN = '[source]';
const LETTER = '\\p{L}\\p{N}';

/** Titles and surnames that are also everyday words or places, so that a capital proves nothing. */
const ORDINARY_WORDS = new Set(
  `age atlantic australian black blow brown bush business commentary conversation cook daily day
  dispatch economist express federalist fortune forward globe green hill hope house independent insider
  king law life long love mail may metro mirror money nation national nature news observer park people
  post power price reason record rich science sky slate standard star state sun time times today vice
  voice wall week west white will wired world young`.split(/\s+/),
);

const ORDINARY_PHRASE = /^(foreign (affairs|policy)|new york(er)?|south african)$/i;

const CREDIT_BEFORE =
  /(\b(according to|told|tells|writes|says|argues|(piece|article|column|essay|op-ed|editorial|writing|writes) (in|for|by)|mrs?\.?|ms\.?|dr\.?|professor|columnist|author)|\|) $/i;
const CREDIT_AFTER =
  /^(:|(['’]s)? ((add|argue|ask|believe|claim|conclude|contend|counter|note|report|say|think|urge|want|warn|write)s|added|argued|reported|said|wrote|article|column|columnist|editorial|editors?|magazine|poll)\b)/i;
/** These take a capital at the start of a sentence, and are no part of the name that follows. */
const OPENING_WORD =
  /^(A|An|And|As|At|But|By|For|If|In|Like|Now|On|So|Then|To|Unlike|What|When|While|Why|Yet)$/;

type Mention = { before: string; article: string; words: string; after: string };

const isCapitalised = (word: string): boolean => word.charAt(0) !== word.charAt(0).toLowerCase();

function namesSource(name: SourceName, { before, article, words, after }: Mention): boolean {
  const isOrdinary = ORDINARY_WORDS.has(words.toLowerCase()) || ORDINARY_PHRASE.test(words);
  const parts = words.split(/\s+/);
  if (parts.length > 1 && !isOrdinary) {
    return words === name.text || parts.filter(isCapitalised).length > 1;
  }
  if (!isCapitalised(words)) return name.kind === 'whole' && words === name.text && !isOrdinary;

  const previous = /(\S+) $/.exec(before)?.[1] ?? '';
  const followsName =
    !article && isCapitalised(previous) && /\w$/.test(previous) && !OPENING_WORD.test(previous);
  const leadsName =
    after.startsWith(' ') && (isCapitalised(after.slice(1)) || /^ vs?\.? /.test(after));
  const signsOff = /[-–—] $/.test(before) && after === '';
  const isCredited =
    signsOff ||
    (CREDIT_BEFORE.test(before) && !leadsName) ||
    (CREDIT_AFTER.test(after) && !followsName);

  // Two letters can stand for many things, so they need "the" or a credit beside them.
  if (name.kind === 'initials')
    return words === name.text && (words.length > 2 || article !== '' || isCredited);
  if (name.kind === 'short')
    return article !== '' && (isCredited || !(leadsName || isTitleCase(before)));
  if (isCredited) return true;
  if (!isOrdinary) return name.kind === 'whole' || !(followsName || /^ vs?\.? /.test(after));
  const startsSentence = /(^|[.!?:]\s)[\s"“‘'(]*$/.test(before);
  if (startsSentence || isTitleCase(before)) return false;
  return article ? isCapitalised(article) : !(followsName || leadsName);
}

/** In a headline such as "Congress Is Out of Time", every long word has a capital. */
function isTitleCase(text: string): boolean {
  const longWords = text
    .split(' ')
    .slice(1)
    .filter((word) => word.length > 4 || isCapitalised(word));
  return longWords.length > 1 && longWords.every(isCapitalised);
}

/** How much of the text on each side of a name can bear on it. */
const CONTEXT = 60;

function withoutName(text: string, name: SourceName): string {
  const spelling = name.text
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/['’]/g, "['’]")
    .replace(/ /g, '\\s+');
  // Most texts name nobody, and the pattern below is slow to compile.
  if (!new RegExp(spelling, 'i').test(text)) return text;
  const pattern = new RegExp(`(^|[^${LETTER}])(the\\s|)(${spelling})(?![${LETTER}])`, 'giu');
  return text.replace(pattern, (match: string, ...groups: [string, string, string, number]) => {
    const [edge, article, words, offset] = groups;
    const before = text.slice(Math.max(0, offset - CONTEXT), offset + edge.length);
    const after = text.slice(offset + match.length, offset + match.length + CONTEXT);
    return namesSource(name, { before, article, words, after }) ? edge + HIDDEN : match;
  });
}

/** The text with "[source]" wherever it names one of these publications or authors. */
export function withoutSources(text: string, sources: readonly OpinionSource[]): string {
  const longestFirst = sources.flatMap(namesOf).sort((a, b) => b.text.length - a.text.length);
  return longestFirst.reduce(withoutName, text);
}
