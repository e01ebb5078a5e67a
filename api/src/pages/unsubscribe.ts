import { createHash } from 'node:crypto';

import { type Palette, PALETTES, PRODUCT_NAME } from '@opinion-spectrum/contract';
import { html, raw } from 'hono/html';

const coloursOf = ({ canvas, ink, accent, onAccent }: Palette): string => `
  body { background: ${canvas}; color: ${ink} }
  a { color: ${accent} }
  button { background: ${accent}; color: ${onAccent} }`;

const STYLE = `
  :root { color-scheme: light dark }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 500px; margin: 0 auto; padding: 48px 16px }
  h1 { font-size: 26px; line-height: 32px; font-weight: 800 }
  a { display: inline-block; padding: 10px 0; font-weight: 800 }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 16px; font: inherit; font-weight: 800; cursor: pointer }
  button:active { opacity: 0.7 }
  ${coloursOf(PALETTES.light)}
  @media (prefers-color-scheme: dark) { ${coloursOf(PALETTES.dark)} }`;

export const UNSUBSCRIBE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const STEPS = {
  asking: {
    heading: 'Stop the newsletter?',
    text: "You'll no longer get each new debate by email. Your account stays as it is.",
  },
  done: {
    heading: "You're unsubscribed",
    text: 'You can subscribe again in Settings at any time.',
  },
  broken: {
    heading: "This link doesn't work",
    text: 'Part of it may be missing. Open it from the email again, or turn the newsletter off in Settings.',
  },
};

export type UnsubscribeStep = keyof typeof STEPS;

/** The form posts to the page's own address, which holds the token. */
export function unsubscribePage(step: UnsubscribeStep): string {
  const { heading, text } = STEPS[step];
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <title>${heading} · ${PRODUCT_NAME}</title>
          ${raw(`<style>${STYLE}</style>`)}
        </head>
        <body>
          <main>
            <a href="/">${PRODUCT_NAME}</a>
            <h1>${heading}</h1>
            <p>${text}</p>
            ${
              step === 'asking'
                ? html`<form method="post"><button>Unsubscribe</button></form>`
                : html`<a href="/settings">Open Settings</a>`
            }
          </main>
        </body>
      </html>`,
  );
}
