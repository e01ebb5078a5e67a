// Redraws the picture in link previews: npx tsx browser/draw-preview.mts [path to Chrome]
// It holds no name, since each newsroom sets its own.
import { readFileSync } from 'node:fs';

import { PALETTES, PREVIEW_IMAGE, WORDING } from '@opinion-spectrum/contract';
import { chromium } from '@playwright/test';

import { markSvg } from './theme-variables';

const { path, ...viewport } = PREVIEW_IMAGE;
const { card, ink, muted, marker, trackLeft, trackMiddle, trackRight } = PALETTES.dark;

const font = readFileSync('public/fonts/inter.woff2', 'base64');

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport });
await page.setContent(`<style>
  @font-face { font-family: Inter; font-weight: 400 800; src: url(data:font/woff2;base64,${font}) }
  body { margin: 84px 96px; background: ${card}; color: ${muted}; font: 36px/50px Inter }
  svg { display: block; width: 104px }
  h1 { margin: 36px 0 16px; color: ${ink}; font: 800 80px/88px Inter; letter-spacing: -2px }
  div { display: flex; justify-content: space-around; align-items: center; height: 32px; margin-top: 64px;
    border-radius: 16px; background: linear-gradient(90deg, ${trackLeft}, ${trackMiddle}, ${trackRight}) }
  i { width: 28px; height: 56px; border-radius: 12px; background: ${marker} }
</style>${markSvg(PALETTES.dark)}<h1>${WORDING.hearAllSides}</h1>${WORDING.tagline}<div>${'<i></i>'.repeat(4)}</div>`);
await page.evaluate(() => document.fonts.ready);
await page.screenshot({ path: `public${path}` });
await browser.close();
