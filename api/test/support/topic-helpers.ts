import { succeeded } from './client';
import type { Newsroom } from './newsroom';

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** Follows `nextCursor` to the end, and returns every item under `key`. */
export async function everyPage(client: Newsroom['guest'], path: string, key = 'topics') {
  const items: any[] = [];
  const joiner = path.includes('?') ? '&' : '?';
  let cursor: string | null = null;
  do {
    const page = await succeeded(client.get(cursor ? `${path}${joiner}cursor=${cursor}` : path));
    items.push(...page[key]);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const search = (client: Newsroom['guest'], term: string) =>
  everyPage(client, `/topics/search?q=${encodeURIComponent(term)}`, 'results');

/** A time this far after the server's now. */
export const fromNow = (newsroom: Newsroom, ms: number) =>
  new Date(newsroom.now().getTime() + ms).toISOString();

/** The topic with these changes to the opinion in one slot. */
export const withSlot = (topic, slot: number, changes: object) => ({
  ...topic,
  opinions: topic.opinions.with(slot, { ...topic.opinions[slot], ...changes }),
});
