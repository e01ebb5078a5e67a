import { describe, expect, test } from 'vitest';

import { type Palette, PALETTES } from './palette';

type Colour = keyof Palette;

/** WCAG 2.2's relative luminance of `#RRGGBB`. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = (marks: Colour[], grounds: Colour[]) =>
  marks.flatMap((mark) => grounds.map((ground) => [mark, ground]));

const GROUNDS: Colour[] = ['canvas', 'card', 'raised', 'accentSoft'];
const POSITION_COLOURS: Colour[] = ['position1', 'position2', 'position3', 'position4'];
const CHOICE_COLOURS: Colour[] = [
  'strongSupport',
  'supportSome',
  'notFullPicture',
  'disagree',
  'strongOppose',
];

const TEXT = [
  ...pairs(['ink', 'muted', 'accent', 'warning', ...POSITION_COLOURS], GROUNDS),
  ...pairs(['ink', 'warning'], ['warningSoft']),
  ...pairs(['onAccent'], ['accent', 'warning', ...POSITION_COLOURS, ...CHOICE_COLOURS]),
];
const GRAPHICS = pairs(
  ['outline', 'trackLeft', 'trackMiddle', 'trackRight', ...CHOICE_COLOURS],
  GROUNDS,
);

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT)('%s text on %s has a contrast of 4.5', (mark, ground) => {
    expect(contrast(palette[mark], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHICS)('%s graphics on %s have a contrast of 3', (mark, ground) => {
    expect(contrast(palette[mark], palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
