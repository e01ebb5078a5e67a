import { isProbablyReaderable, Readability } from '@mozilla/readability';
import { type ArticleDetails, LONGEST } from '@opinion-spectrum/contract';
import { parseHTML } from 'linkedom';

import { stemsIn } from '../../storage/search/words';
import { headlineWithout } from '../headline';
import { excerptOf, oneLine, withoutMarkup } from '../plain-text';
import { ReadProblem } from '../read-problem';
import { textOf, UNREADABLE_CHARACTER, type WebFile } from '../web-file';
import { linkedArticleIn } from './linked-data';

const NOT_AN_ARTICLE = 'This page does not look like an article.';

function metaOf(document: Document, name: string): string {
  const tag = document.querySelector(`meta[property="${name}" i], meta[name="${name}" i]`);
  return tag?.getAttribute('content')?.trim() ?? '';
}

function onlyHeading(document: Document, siteNames: string[]): string {
  const isSiteName = (text: string): boolean =>
    siteNames.some((name) => name.toLowerCase() === text.toLowerCase());
  const headings = Array.from(document.querySelectorAll('h1'))
    // A heading that links elsewhere is a masthead or a teaser.
    .filter((heading) => !heading.closest('a, nav, aside') && !heading.querySelector('a'))
    .map((heading) => withoutMarkup(heading.innerHTML))
    .filter((text) => text && !isSiteName(text));
  return new Set(headings).size === 1 ? (headings[0] ?? '') : '';
}

/**
 * Readers see the heading, and the tags' title is often written for search engines. A heading that
 * shares no word with that title names something else, such as the section.
 */
function headlineOf(heading: string, title: string): string {
  const inTitle = new Set(stemsIn(title));
  return !title || stemsIn(heading).some((stem) => inTitle.has(stem)) ? heading : title;
}

/** For pages with no JSON-LD. Some sites call every page a "website", so prose counts too. */
function looksLikeArticle(document: Document, url: URL): boolean {
  if (metaOf(document, 'og:type').toLowerCase() === 'article') return true;
  if (url.pathname === '/' && !url.search) return false;
  return document.querySelectorAll('article h1').length === 1 || isProbablyReaderable(document);
}

/** A byline in the page's text may go on to a date on its next line. */
function bylineOf(candidates: (string | null | undefined)[]): string | null {
  const written = candidates.find((text) => text?.trim() && !/^https?:/.test(text)) ?? '';
  const [names = ''] = written
    .trim()
    .replace(/^by:?\s+/i, '')
    .replace(/\s*(,|&|\band\b)\s*/g, (joiner) => joiner.replace(/\s+/g, ' '))
    .split('\n');
  return oneLine(names, LONGEST.byline) || null;
}

export function readArticlePage(page: WebFile): ArticleDetails {
  const url = new URL(page.url);
  const { document } = parseHTML(textOf(page));
  const linked = linkedArticleIn(document);
  if (!linked && !looksLikeArticle(document, url)) throw new ReadProblem(NOT_AN_ARTICLE);

  const siteNames = [linked?.publisher ?? '', metaOf(document, 'og:site_name')].filter(Boolean);
  const heading = onlyHeading(document, siteNames);
  const taggedTitle = metaOf(document, 'og:title');
  const authors = [
    [...new Set(linked?.authors)].join(', '),
    metaOf(document, 'author'),
    metaOf(document, 'article:author'),
  ];
  const isMetered = /^(locked|metered)$/i.test(metaOf(document, 'article:content_tier'));
  // Last, because it takes the document apart.
  const read = new Readability(document).parse();

  const title = headlineWithout(linked?.headline || taggedTitle, ...siteNames);
  const details = {
    url: page.url,
    headline: headlineWithout(headlineOf(heading, title) || read?.title || '', ...siteNames),
    publication: oneLine(siteNames[0] ?? url.hostname.replace(/^www\./, ''), LONGEST.publication),
    byline: bylineOf([...authors, read?.byline]),
    paywalled: isMetered || Boolean(linked?.paywalled),
    excerpt: excerptOf(read?.excerpt ?? ''),
  };
  if (!details.headline) throw new ReadProblem(NOT_AN_ARTICLE);
  if (
    [details.headline, details.publication, details.byline].join().includes(UNREADABLE_CHARACTER)
  ) {
    throw new ReadProblem("This page's text encoding is wrong or not declared.");
  }
  return details;
}
