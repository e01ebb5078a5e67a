import type { SearchPage, Topic, TopicStub } from '@opinion-spectrum/contract';
import { idSchema } from '@opinion-spectrum/contract/schemas';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import { stubOf } from '../public-topics';
import { bisect, MATCH, WordIndex } from './word-index';
import { termsOf, wordsIn } from './words';

const RESULTS_PER_PAGE = 20;

type Place = { time: number; id: string };
type Entry = Place & { document: number; stub: TopicStub; version: string };

const cursorSchema = z.tuple([z.int().min(MATCH.textStart).max(MATCH.title), z.int(), idSchema]);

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

/** Finds the topics that hold every word: title matches first, whole words next, then by date. */
export class TopicIndex {
  private readonly words = new WordIndex();
  private readonly entries = new Map<string, Entry>();
  private byDate: Entry[] | null = null;

  get ids(): string[] {
    return [...this.entries.keys()];
  }

  /** A removed topic's words stay behind, unreachable, until the index is built again. */
  get isMostlyLeftovers(): boolean {
    return this.words.size > 2 * this.entries.size;
  }

  versionOf(id: string): string | undefined {
    return this.entries.get(id)?.version;
  }

  put(topic: Topic, version: string): void {
    const { id, title, publishAt } = topic;
    const document = this.words.add(wordsIn(title), wordsIn(textOf(topic).join('\n')));
    const time = Date.parse(publishAt);
    this.entries.set(id, { id, time, document, version, stub: stubOf(topic) });
    this.byDate = null;
  }

  remove(id: string): void {
    if (this.entries.delete(id)) this.byDate = null;
  }

  search(query: string, cursor?: string): SearchPage {
    const matches = this.words.match(termsOf(query));
    const byDate = (this.byDate ??= [...this.entries.values()].sort(newestFirst));
    const [best, time, id] = cursor
      ? decodeCursor(cursor, cursorSchema)
      : [MATCH.title, Infinity, ''];
    const resumeAt = bisect(byDate, (entry) => newestFirst(entry, { time, id }) <= 0);

    const found: { entry: Entry; match: number }[] = [];
    for (let match = best; match > MATCH.none; match--) {
      let place = match === best ? resumeAt : 0;
      for (; place < byDate.length && found.length <= RESULTS_PER_PAGE; place++) {
        const entry = byDate[place] as Entry;
        if (matches[entry.document] === match) found.push({ entry, match });
      }
    }
    const { page, nextCursor } = cutPage(found, RESULTS_PER_PAGE, ({ entry, match }) => [
      match,
      entry.time,
      entry.id,
    ]);
    return { results: page.map(({ entry }) => entry.stub), nextCursor };
  }
}
