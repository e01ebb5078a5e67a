// Redraws the icons and the splash mark: npx tsx assets/draw-images.mts [path to Chrome]
import { PALETTES, WEB_ICONS } from '@opinion-spectrum/contract';
import { chromium } from '@playwright/test';

import { MARK_BARS, MARK_SIZE } from '../constants/mark';

const { card } = PALETTES.dark;

/** `share` is how much of the width the mark takes; Android crops an adaptive icon to two thirds. */
const IMAGES = [
  { name: 'icon', size: 1024, share: 0.62, ground: card, corner: 0 },
  { name: 'adaptive-icon', size: 1024, share: 0.42, ground: 'none', corner: 0 },
  { name: 'splash', size: 512, share: 0.62, ground: card, corner: 0.22 },
  { name: 'favicon', size: 48, share: 0.72, ground: card, corner: 0.22 },
  // Android draws a notification's icon from its outline alone.
  { name: 'notification-icon', size: 96, share: 0.84, ground: 'none', corner: 0, ink: 'white' },
  ...Object.values(WEB_ICONS).map(({ path, size, purpose }) => ({
    name: `../../public${path.replace('.png', '')}`,
    size,
    share: purpose === 'maskable' ? 0.54 : 0.62,
    ground: card,
    corner: purpose === 'maskable' ? 0 : 0.22,
    ink: undefined,
  })),
];

const bars = (ink?: string): string =>
  MARK_BARS.map(
    ({ x, y, width, height, rx, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${ink ?? PALETTES.dark[color]}"/>`,
  ).join('');

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, share, ground, corner, ink } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const inset = (size * (1 - share)) / 2;
  await page.setContent(`<body style="margin:0"><svg width="${size}" height="${size}" display="block">
    <rect width="100%" height="100%" rx="${size * corner}" fill="${ground}"/>
    <g transform="translate(${inset} ${inset}) scale(${(size * share) / MARK_SIZE})">${bars(ink)}</g></svg>`);
  await page.screenshot({
    path: new URL(`images/${name}.png`, import.meta.url).pathname,
    omitBackground: true,
  });
}
await browser.close();
