import type { Glyph } from '@/constants/glyphs';

const SHAPE = 'M17 3H7c-1.1 0-2 .9-2 2v16l7-3 7 3V5c0-1.1-.9-2-2-2z';

/** The paths are Google's Material Icons, under the Apache License 2.0. */
export const BOOKMARK_GLYPHS = {
  outline: { symbol: 'bookmark', path: `${SHAPE}m0 15-5-2.18L7 18V5h10v13z` },
  filled: { symbol: 'bookmark.fill', path: SHAPE },
} satisfies Record<string, Glyph>;
