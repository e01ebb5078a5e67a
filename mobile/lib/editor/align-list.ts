/** What became of a list's items. `added[n]` came in before the original item `n`. */
export type Alignment<Item> = { kept: (Item | undefined)[]; added: Item[][] };

/**
 * Traces an edited list back to its original. Items with the same key are the same item. Between
 * those, items pair off in order, unless some were removed: then nothing says which, and none pair.
 */
export function alignList<Item>(
  original: Item[],
  edited: Item[],
  keyOf: (item: Item) => unknown,
): Alignment<Item> {
  const kept: (Item | undefined)[] = [];
  const added: Item[][] = [];
  let unmatched: Item[] = [];

  function closeGap(end: number): void {
    const canPair = unmatched.length >= end - kept.length;
    while (kept.length < end) kept.push(canPair ? unmatched.shift() : undefined);
    added[end] = unmatched;
    unmatched = [];
  }

  for (const item of edited) {
    const key = keyOf(item);
    const match = original.findIndex((other, at) => at >= kept.length && keyOf(other) === key);
    if (key && match >= 0) {
      closeGap(match);
      kept.push(item);
    } else {
      unmatched.push(item);
    }
  }
  closeGap(original.length);
  return { kept, added };
}
