import { type Bits, bitsFor, DocumentSet, intersect } from './document-set';
import type { Term } from './words';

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
 * An inverted index that knows only which documents hold a word. General search libraries also
 * keep frequencies, at many times the memory, and score every match, for a ranking we do not use.
 */
export class WordIndex {
  private readonly holders = new Map<string, DocumentSet>();
  private readonly vocabulary: string[] = [];
  private isSorted = true;
  private documents = 0;

  /** Documents are numbered from 0, in the order of adding. */
  add(words: string[]): void {
    for (const word of words) this.holdersOf(word).add(this.documents);
    this.documents += 1;
  }

  /** The documents that match every one of the terms, of which there is at least one. */
  find(terms: Term[]): Bits {
    return terms.map((term) => this.findTerm(term)).reduce(intersect);
  }

  private holdersOf(word: string): DocumentSet {
    const known = this.holders.get(word);
    if (known) return known;
    const holders = new DocumentSet();
    this.holders.set(word, holders);
    this.vocabulary.push(word);
    this.isSorted = false;
    return holders;
  }

  private wordsStartingWith(start: string): string[] {
    if (!this.isSorted) this.vocabulary.sort();
    this.isSorted = true;
    return this.vocabulary.slice(
      bisect(this.vocabulary, (word) => word < start),
      bisect(this.vocabulary, (word) => word < start || word.startsWith(start)),
    );
  }

  private findTerm({ forms, start }: Term): Bits {
    const found = bitsFor(this.documents);
    for (const word of start ? forms.concat(this.wordsStartingWith(start)) : forms) {
      this.holders.get(word)?.markIn(found);
    }
    return found;
  }
}
