import { CATEGORIES, type Palette, PALETTES } from '@opinion-spectrum/contract';

import { CATEGORY_GLYPHS } from '../constants/category-glyphs';
import { COVER_ART, COVER_HEIGHT, coverWaves } from '../constants/cover';
import { FONT } from '../constants/fonts.web';
import { GLYPHS } from '../constants/glyphs';
import { MARK_BARS, MARK_SIZE } from '../constants/mark';
import { TYPE } from '../constants/type';

const svgOf = (width: number, height: number, shapes: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;

const cssImage = (svg: string): string => `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;

export function markSvg(colors: Palette): string {
  const bars = MARK_BARS.map(
    ({ x, y, width, height, rx, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${colors[color]}"/>`,
  );
  return svgOf(MARK_SIZE, MARK_SIZE, bars);
}

function colorVariables(scheme: keyof typeof PALETTES): string {
  const colors = PALETTES[scheme];
  const mark = cssImage(markSvg(colors));
  const variables = Object.entries({ ...colors, mark }).map(
    ([name, value]) => `--${name}:${value};`,
  );
  return `color-scheme:${scheme};${variables.join('')}`;
}

/** Node reads the type scale as a phone would, where a weight is a family of its own. */
function webFaceOf(family: string | undefined): typeof FONT.regular {
  if (family === TYPE.section.fontFamily) return FONT.heavy;
  return family === TYPE.bodyStrong.fontFamily ? FONT.semibold : FONT.regular;
}

function typeVariables(): string {
  const variables = Object.entries(TYPE).map(([name, style]) => {
    const { fontWeight, fontFamily } = webFaceOf(style.fontFamily);
    const font = `${fontWeight} ${style.fontSize}px/${style.lineHeight}px ${fontFamily}`;
    const tracking = 'letterSpacing' in style ? style.letterSpacing : 0;
    return `--${name}:${font};--${name}-tracking:${tracking}px;`;
  });
  return variables.join('');
}

const PAINTED_GLYPHS = [
  'topics',
  'search',
  'range',
  'settings',
  'filter',
  'close',
  'back',
  'arrowRight',
  'chevronRight',
] as const;

function glyphVariables(): string {
  const glyphs = [
    ...PAINTED_GLYPHS.map((name) => [name, GLYPHS[name]] as const),
    ...Object.entries(CATEGORY_GLYPHS),
  ];
  return glyphs.map(([name, { path }]) => `--glyph-${name}:path("${path}");`).join('');
}

function coverVariables(): string {
  const { width, height, ground, ink, creditGround } = COVER_ART;
  const art = CATEGORIES.map((category) => {
    const waves = coverWaves(category).map(
      ({ cx, cy, r, fill, opacity }) =>
        `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}" opacity="${opacity}"/>`,
    );
    return `--art-${category}:${ground} ${cssImage(svgOf(width, height, waves))};`;
  });
  const heights = Object.entries(COVER_HEIGHT).map(([room, size]) => `--cover-${room}:${size}px;`);
  return [...art, ...heights, `--cover-ink:${ink};--credit-ground:${creditGround};`].join('');
}

/** The app's colours and type as CSS variables. A saved appearance overrules the system's. */
export function themeVariables(): string {
  return `
    :root { ${typeVariables()} ${glyphVariables()} ${coverVariables()} ${colorVariables('light')} }
    :root[data-appearance='dark'] { ${colorVariables('dark')} }
    @media (prefers-color-scheme: dark) {
      :root:not([data-appearance='light']) { ${colorVariables('dark')} }
    }`;
}
