/** One bit for each document, by number. */
export type Bits = Int32Array;

export const bitsFor = (documents: number): Bits => new Int32Array((documents + 31) >> 5);

export function hasBit(bits: Bits, document: number): boolean {
  return ((bits[document >> 5] as number) & (1 << document)) !== 0;
}

function setBit(bits: Bits, document: number): void {
  (bits[document >> 5] as number) |= 1 << document;
}

/** Clears the bits that `others` lacks. */
export function intersect(bits: Bits, others: Bits): Bits {
  for (let index = 0; index < bits.length; index++) {
    (bits[index] as number) &= others[index] as number;
  }
  return bits;
}

/** Clears the bits that `others` has. */
export function subtract(bits: Bits, others: Bits): void {
  for (let index = 0; index < bits.length; index++) {
    (bits[index] as number) &= ~(others[index] as number);
  }
}

export const isEmpty = (bits: Bits): boolean => bits.every((group) => group === 0);

const BITS_PER_LISTED_DOCUMENT = 64;
const SHORTEST_LIST_REPLACED = 16;

/** The documents that hold one word: a list while it is rare, and bits once those are smaller. */
export class DocumentSet {
  private list: number[] = [];
  private bits: Bits | null = null;

  /** Documents come in rising order. */
  add(document: number): void {
    const { list, bits } = this;
    if (bits) {
      if (document >> 5 >= bits.length) this.moveToBits(document);
      setBit(this.bits as Bits, document);
    } else if (list.at(-1) !== document) {
      list.push(document);
      const isCommon = list.length * BITS_PER_LISTED_DOCUMENT > document;
      if (isCommon && list.length >= SHORTEST_LIST_REPLACED) this.moveToBits(document);
    }
  }

  markIn(marks: Bits): void {
    const { list, bits } = this;
    for (const document of list) setBit(marks, document);
    if (!bits) return;
    const length = Math.min(bits.length, marks.length);
    for (let index = 0; index < length; index++) (marks[index] as number) |= bits[index] as number;
  }

  private moveToBits(lastDocument: number): void {
    const roomier = bitsFor(Math.ceil(1.5 * (lastDocument + 1)));
    this.markIn(roomier);
    this.bits = roomier;
    this.list = [];
  }
}
