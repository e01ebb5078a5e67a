import { withoutEntities } from '../plain-text';

type Thing = Record<string, unknown>;

/** What a publisher states about an article in schema.org's JSON-LD. */
export type LinkedArticle = {
  headline: string;
  authors: string[];
  publisher: string;
  paywalled: boolean;
};

const ARTICLE_TYPE = /(Article|Posting|Report|Review)\b/;

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;
const textIn = (value: unknown): string =>
  typeof value === 'string' && !/^(https?:|\/|#)\S*$/.test(value) ? withoutEntities(value) : '';

function thingsIn(value: unknown): Thing[] {
  return [value]
    .flat()
    .filter(isThing)
    .flatMap((thing) => [thing, ...thingsIn(thing['@graph']), ...thingsIn(thing.mainEntity)]);
}

function parse(script: Element): unknown {
  try {
    // Publishers leave raw line breaks in strings, which JSON forbids.
    return JSON.parse(script.textContent.replace(/\s/g, ' '));
  } catch {
    return null;
  }
}

export function linkedArticleIn(document: Document): LinkedArticle | null {
  const scripts = document.querySelectorAll('script[type="application/ld+json"]');
  const things = Array.from(scripts, parse).flatMap(thingsIn);
  const article = things.find((thing) => ARTICLE_TYPE.test(JSON.stringify(thing['@type'] ?? '')));
  if (!article) return null;

  const nameById = new Map<unknown, unknown>(
    things.map((thing) => [thing['@id'] ?? null, thing.name]),
  );
  const namesOf = (value: unknown): string[] =>
    [value]
      .flat()
      .map((one) => textIn(isThing(one) ? (one.name ?? nameById.get(one['@id'])) : one))
      .filter(Boolean);

  return {
    headline: textIn(article.headline),
    authors: namesOf(article.author),
    publisher: namesOf(article.publisher)[0] ?? '',
    paywalled: [article, ...thingsIn(article.hasPart)].some(
      ({ isAccessibleForFree: isFree }) => isFree === false || /^false$/i.test(textIn(isFree)),
    ),
  };
}
