import type { Topic } from '@opinion-spectrum/contract';

import { createDeviceStore } from '@/stores/device-store';

import { MOST_TOPICS_SAVED } from './saved-topics';

export const MOST_BOOKMARKS = 100;

/** What the reader marked with Save, by id. A withdrawn topic keeps its mark and loses its copy. */
export const useBookmarks = createDeviceStore<{ copies: Record<string, Topic | null> }>(
  'bookmarks',
  { copies: {} },
);

export function bookmarkedTopics({ copies } = useBookmarks.getState()): Topic[] {
  return Object.values(copies).filter((copy) => copy !== null);
}

/** False when there is no room. Nothing that the reader saved makes way for it. */
export function addBookmark(topic: Topic): boolean {
  const all = [...bookmarkedTopics(), topic];
  const fits =
    all.length <= MOST_BOOKMARKS && JSON.stringify(all).length <= MOST_TOPICS_SAVED.characters;
  if (fits) useBookmarks.setState(({ copies }) => ({ copies: { ...copies, [topic.id]: topic } }));
  return fits;
}

export function removeBookmark(id: string): void {
  useBookmarks.setState(({ copies }) => ({
    copies: Object.fromEntries(Object.entries(copies).filter(([other]) => other !== id)),
  }));
}

/** Takes the server's newer word on a topic, if it is marked. Null means that it is withdrawn. */
export function updateBookmark(id: string, topic: Topic | null): void {
  const copy = useBookmarks.getState().copies[id];
  if (copy === undefined || JSON.stringify(copy) === JSON.stringify(topic)) return;
  useBookmarks.setState(({ copies }) => ({ copies: { ...copies, [id]: topic } }));
}
