import type { TextStyle } from 'react-native';

import { FONT } from './fonts';

export const TYPE = {
  pageTitle: { ...FONT.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  topicTitle: { ...FONT.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  cardTitle: { ...FONT.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { ...FONT.heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...FONT.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { ...FONT.semibold, fontSize: 16, lineHeight: 24 },
  label: { ...FONT.semibold, fontSize: 15, lineHeight: 20 },
  button: { ...FONT.heavy, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  hint: { ...FONT.regular, fontSize: 13, lineHeight: 18 },
  hintStrong: { ...FONT.semibold, fontSize: 13, lineHeight: 18 },
  chip: { ...FONT.semibold, fontSize: 12, lineHeight: 16 },
  caption: { ...FONT.semibold, fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
  overline: {
    ...FONT.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** A pinned header's text stops growing here, so that what is read keeps most of the screen. */
export const LARGEST_HEADER_SCALE = 1.3;

export type TypeVariant = keyof typeof TYPE;
