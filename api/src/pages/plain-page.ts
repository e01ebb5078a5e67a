import { createHash } from 'node:crypto';

import { type Palette, PALETTES } from '@opinion-spectrum/contract';
import { html, raw } from 'hono/html';

import type { Markup } from './topic-html';

const coloursOf = ({ canvas, ink, accent, onAccent }: Palette): string => `
  body { background: ${canvas}; color: ${ink} }
  a { color: ${accent} }
  button { background: ${accent}; color: ${onAccent} }`;

const STYLE = `
  :root { color-scheme: light dark }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  main { max-width: 500px; margin: 0 auto; padding: 48px 16px }
  h1 { font-size: 26px; line-height: 32px; font-weight: 800 }
  a { display: inline-block; padding: 10px 0; font-weight: 800 }
  nav { display: flex; gap: 24px }
  .lines { white-space: pre-line }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 16px; font: inherit; font-weight: 800; cursor: pointer }
  button:active { opacity: 0.7 }
  ${coloursOf(PALETTES.light)}
  @media (prefers-color-scheme: dark) { ${coloursOf(PALETTES.dark)} }`;

export const PLAIN_PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** A page of the server's own, which needs no script. */
export function plainPage(name: string, heading: string, body: Markup): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${heading} · ${name}</title>
          ${raw(`<style>${STYLE}</style>`)}
        </head>
        <body>
          <main>
            <a href="/">${name}</a>
            <h1>${heading}</h1>
            ${body}
          </main>
        </body>
      </html>`,
  );
}
