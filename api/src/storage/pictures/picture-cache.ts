import type { PictureSize } from '@opinion-spectrum/contract';
import { LRUCache } from 'lru-cache';

import type { Storage } from '../storage';
import { readPicture } from './pictures';

const MOST_BYTES = 16 * 1024 * 1024;

type Wanted = [id: string, size: PictureSize];

/** Everyone asks for the day's picture at once, and they share one read of the database. */
export function createPictureCache(
  storage: Storage,
): (...wanted: Wanted) => Promise<Uint8Array | undefined> {
  const emptyCache = (): LRUCache<string, Uint8Array, Wanted> =>
    new LRUCache({
      maxSize: MOST_BYTES,
      sizeCalculation: (bytes) => bytes.length,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => readPicture(storage.db, ...context),
    });
  let cache = emptyCache();
  // Replaced, not cleared, so that a read under way cannot put a removed picture back.
  storage.watch('topic', () => (cache = emptyCache()));
  return (...wanted) => cache.fetch(wanted.join(), { context: wanted });
}
