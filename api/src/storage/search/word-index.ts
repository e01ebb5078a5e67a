import type { Term } from './words';

/** How a term matched a document, worst first. A document ranks as its worst term does. */
export const MATCH = { none: 0, textStart: 1, text: 2, titleStart: 3, title: 4 } as const;

/** The first place in a sorted list whose item does not come before the one sought. */
export function bisect<Item>(sorted: Item[], comesBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comesBefore(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * An inverted index at one small integer for each word of each document. General search libraries
 * keep positions or frequencies in maps, at several times the memory, for a ranking we do not use.
 */
export class WordIndex {
  /** Each entry is twice a document's number, plus one if the word is in its title. */
  private readonly postings = new Map<string, number[]>();
  private readonly vocabulary: string[] = [];
  private isSorted = true;
  private documents = 0;

  get size(): number {
    return this.documents;
  }

  /** Returns the new document's number. */
  add(titleWords: string[], textWords: string[]): number {
    const document = this.documents++;
    for (const word of titleWords) this.post(word, document, 1);
    for (const word of textWords) this.post(word, document, 0);
    return document;
  }

  /** A `MATCH` for each document, by number. */
  match(terms: Term[]): Uint8Array {
    const [matches = new Uint8Array(this.size), ...others] = terms.map((term) =>
      this.matchTerm(term),
    );
    for (const other of others) {
      for (let document = 0; document < matches.length; document++) {
        matches[document] = Math.min(matches[document] ?? 0, other[document] ?? 0);
      }
    }
    return matches;
  }

  private post(word: string, document: number, inTitle: 0 | 1): void {
    const entry = document * 2 + inTitle;
    const entries = this.postings.get(word);
    if (!entries) {
      this.postings.set(word, [entry]);
      this.vocabulary.push(word);
      this.isSorted = false;
    } else if ((entries.at(-1) ?? 0) >> 1 !== document) {
      entries.push(entry);
    }
  }

  private wordsStartingWith(start: string): string[] {
    if (!this.isSorted) this.vocabulary.sort();
    this.isSorted = true;
    return this.vocabulary.slice(
      bisect(this.vocabulary, (word) => word < start),
      bisect(this.vocabulary, (word) => word < start || word.startsWith(start)),
    );
  }

  private matchTerm({ forms, start }: Term): Uint8Array {
    const matches = new Uint8Array(this.size);
    const mark = (word: string, inText: number, inTitle: number): void => {
      for (const entry of this.postings.get(word) ?? []) {
        const match = entry & 1 ? inTitle : inText;
        if (match > (matches[entry >> 1] ?? 0)) matches[entry >> 1] = match;
      }
    };
    for (const word of forms) mark(word, MATCH.text, MATCH.title);
    for (const word of start ? this.wordsStartingWith(start) : []) {
      mark(word, MATCH.textStart, MATCH.titleStart);
    }
    return matches;
  }
}
