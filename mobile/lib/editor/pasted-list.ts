import { splitListItems } from '@opinion-spectrum/contract/rules';

/**
 * A list's texts once what was pasted into the one at `at` has spread into the empty ones below it,
 * and into new ones up to `most`. What finds no room stays with the last item placed. Null for text
 * that was only typed, since Return and Tab leave a field.
 */
export function spreadPaste(texts: string[], at: number, most: number): string[] | null {
  const pasted = texts[at] ?? '';
  if (!/[\t-\r\u2028\u2029]/.test(pasted)) return null;
  const items = splitListItems(pasted);
  const places = Array.from({ length: Math.max(most, texts.length) }, (_, place) => place)
    .filter((place) => place === at || (place > at && !texts[place]?.trim()))
    .slice(0, Math.max(1, items.length));

  const spread = [...texts];
  for (const [turn, place] of places.entries()) {
    spread[place] = items.slice(turn, turn === places.length - 1 ? undefined : turn + 1).join(' ');
  }
  return spread;
}
