import type { SearchPage, Topic, TopicStub } from '@opinion-spectrum/contract';
import { idSchema } from '@opinion-spectrum/contract/schemas';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import { stubOf } from '../topics/public-topics';
import { type Bits, hasBit, isEmpty, subtract } from './document-set';
import { bisect, WordIndex } from './word-index';
import { termsOf, wordsIn } from './words';

const RESULTS_PER_PAGE = 20;

type Place = { time: number; id: string };
type Entry = Place & { document: number; stub: TopicStub; version: string };
type Found = { rank: number; entry: Entry };

/** The entries newest first, and their document numbers in the same order, to scan quickly. */
type DateOrder = { entries: Entry[]; documents: Int32Array };

/** Best first. A topic is listed under the first rank that finds it. */
const RANKS = [
  { within: 'titles', wholeWords: true },
  { within: 'titles', wholeWords: false },
  { within: 'texts', wholeWords: true },
  { within: 'texts', wholeWords: false },
] as const;

const cursorSchema = z.tuple([z.int(), z.int(), idSchema]);

function newestFirst(a: Place, b: Place): number {
  return b.time - a.time || Number(a.id < b.id) - Number(a.id > b.id);
}

function textOf({ summary, facts, opinions }: Topic): string[] {
  return [
    summary,
    ...facts.map(({ text }) => text),
    ...opinions.flatMap(({ headline, publication, bullets }) => [
      headline,
      publication,
      ...bullets,
    ]),
  ];
}

function inDateOrder(unordered: Iterable<Entry>): DateOrder {
  const entries = [...unordered].sort(newestFirst);
  return { entries, documents: Int32Array.from(entries, ({ document }) => document) };
}

/** Finds the topics that hold every word: title matches first, whole words next, then by date. */
export class TopicIndex {
  private readonly titles = new WordIndex();
  private readonly texts = new WordIndex();
  private readonly entries = new Map<string, Entry>();
  private documents = 0;
  private dateOrder: DateOrder | null = null;

  get ids(): string[] {
    return [...this.entries.keys()];
  }

  /** A removed topic's words stay behind, unreachable, until the index is built again. */
  get isMostlyLeftovers(): boolean {
    return this.documents > 2 * this.entries.size;
  }

  versionOf(id: string): string | undefined {
    return this.entries.get(id)?.version;
  }

  put(topic: Topic, version: string): void {
    const { id, title, publishAt } = topic;
    this.titles.add(wordsIn(title));
    this.texts.add(wordsIn([title, ...textOf(topic)].join('\n')));
    const time = Date.parse(publishAt);
    this.entries.set(id, { id, time, version, document: this.documents++, stub: stubOf(topic) });
    this.dateOrder = null;
  }

  remove(id: string): void {
    if (this.entries.delete(id)) this.dateOrder = null;
  }

  search(query: string, cursor?: string): SearchPage {
    const found = this.find(query, cursor ? decodeCursor(cursor, cursorSchema) : [0, Infinity, '']);
    const { page, nextCursor } = cutPage(found, RESULTS_PER_PAGE, ({ rank, entry }) => [
      rank,
      entry.time,
      entry.id,
    ]);
    return { results: page.map(({ entry }) => entry.stub), nextCursor };
  }

  /** Stops at one more than a page. */
  private find(query: string, [lastRank, time, id]: z.infer<typeof cursorSchema>): Found[] {
    const terms = termsOf(query);
    if (terms.length === 0) return [];
    const finishedTerms = terms.map(({ forms }) => ({ forms }));
    const order = (this.dateOrder ??= inDateOrder(this.entries.values()));
    const resumeAt = bisect(order.entries, (entry) => newestFirst(entry, { time, id }) <= 0);

    const found: Found[] = [];
    const betterRanks: Bits[] = [];
    for (const [rank, { within, wholeWords }] of RANKS.entries()) {
      const matches = this[within].find(wholeWords ? finishedTerms : terms);
      for (const better of betterRanks) subtract(matches, better);
      betterRanks.push(matches);
      if (rank < lastRank || isEmpty(matches)) continue;
      for (let place = rank === lastRank ? resumeAt : 0; place < order.documents.length; place++) {
        if (!hasBit(matches, order.documents[place] as number)) continue;
        found.push({ rank, entry: order.entries[place] as Entry });
        if (found.length > RESULTS_PER_PAGE) return found;
      }
    }
    return found;
  }
}
