import { afterAll } from 'vitest';

import { type Newsroom, openNewsroom } from './newsroom';

/** One server for a whole test file: `const newsroom = await sharedNewsroom()`. */
export async function sharedNewsroom(...args: Parameters<typeof openNewsroom>): Promise<Newsroom> {
  const newsroom = await openNewsroom(...args);
  afterAll(() => newsroom.close());
  return newsroom;
}
