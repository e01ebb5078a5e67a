import { LONGEST } from '@opinion-spectrum/contract';
import { type Opml, parseOpml } from 'feedsmith';

import { oneLine } from '../plain-text';
import { ReadProblem } from '../read-problem';
import { typedAddress } from '../web-address';
import { textOf, UNREADABLE_CHARACTER } from '../web-file';

type Outline = Opml.Outline<string>;

/** `skipped` has the addresses that are not on the web. */
export type Subscriptions = { feeds: { url: string; publication?: string }[]; skipped: string[] };

const withNested = (outlines: Outline[] = []): Outline[] =>
  outlines.flatMap((outline) => [outline, ...withNested(outline.outlines)]);

function outlinesIn(text: string): Outline[] {
  try {
    return withNested(parseOpml(text).body?.outlines);
  } catch {
    throw new ReadProblem('This is not an OPML file. Export one from your feed reader.');
  }
}

export function readOpml(bytes: Uint8Array): Subscriptions {
  const found: Subscriptions = { feeds: [], skipped: [] };
  for (const { xmlUrl, text, title } of outlinesIn(textOf({ bytes }))) {
    if (!xmlUrl) continue;
    const name = oneLine(text ?? title ?? '', LONGEST.publication);
    if ((name + xmlUrl).includes(UNREADABLE_CHARACTER)) {
      throw new ReadProblem(
        "This file's text encoding is wrong or not declared. Save it as UTF-8.",
      );
    }
    const url = typedAddress(xmlUrl);
    // Some feed readers put the address in place of a missing name.
    const publication = name && name !== xmlUrl ? name : undefined;
    if (url) found.feeds.push({ url: url.href, publication });
    else found.skipped.push(oneLine(xmlUrl, LONGEST.link));
  }
  if (found.feeds.length === 0)
    throw new ReadProblem('This file lists no feed with a web address.');
  return found;
}
