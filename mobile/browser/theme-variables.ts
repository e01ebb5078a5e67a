import { type Palette, PALETTES } from '@opinion-spectrum/contract';

import { FONT } from '../constants/fonts.web';
import { MARK_BARS, MARK_SIZE } from '../constants/mark';
import { TYPE } from '../constants/type';

export function markSvg(colors: Palette): string {
  const bars = MARK_BARS.map(
    ({ x, y, width, height, rx, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${colors[color]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${bars.join('')}</svg>`;
}

function colorVariables(scheme: keyof typeof PALETTES): string {
  const colors = PALETTES[scheme];
  const mark = `url("data:image/svg+xml,${encodeURIComponent(markSvg(colors))}")`;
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

/** The app's colours and type as CSS variables. A saved appearance overrules the system's. */
export function themeVariables(): string {
  return `
    :root { ${typeVariables()} ${colorVariables('light')} }
    :root[data-appearance='dark'] { ${colorVariables('dark')} }
    @media (prefers-color-scheme: dark) {
      :root:not([data-appearance='light']) { ${colorVariables('dark')} }
    }`;
}
