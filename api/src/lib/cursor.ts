import type * as z from 'zod';

import { invalid } from './refusal';

export function encodeCursor(place: readonly (string | number | null)[]): string {
  return Buffer.from(JSON.stringify(place)).toString('base64url');
}

export function decodeCursor<Place>(cursor: string, shape: z.ZodType<Place>): Place {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This cursor is not valid. Start again from the first page.' });
  }
}

/** Cuts rows fetched with `limit + 1` into a page and the cursor that follows it. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  placeOf: (row: Row) => readonly (string | number | null)[],
): { page: Row[]; nextCursor: string | null } {
  const page = rows.slice(0, limit);
  const last = page.at(-1);
  return { page, nextCursor: last && rows.length > limit ? encodeCursor(placeOf(last)) : null };
}
