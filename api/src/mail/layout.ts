import { PALETTES } from '@opinion-spectrum/contract';
import { html } from 'hono/html';

import type { Markup } from '../pages/topic-html';

const { accent, canvas, ink, muted, onAccent } = PALETTES.light;

/** Mail clients drop style sheets, so every style is inline. */
const STYLE = {
  body: `margin:0;padding:24px 16px;background:${canvas};color:${ink};font:16px/24px system-ui,sans-serif`,
  column: 'max-width:600px;margin:0 auto',
  masthead: `color:${accent};font-weight:800`,
  heading: 'font-size:26px;line-height:32px',
  button: `display:inline-block;padding:14px 20px;border-radius:16px;background:${accent};color:${onAccent};font-weight:800;text-decoration:none`,
  footnote: `color:${muted};font-size:13px;line-height:18px`,
};

export function button(label: string, url: string): Markup {
  return html`<p><a href="${url}" style="${STYLE.button}">${label}</a></p>`;
}

/** `preview` is what an inbox shows after the subject. */
type Head = { name: string; heading: string; preview?: string };

/** Hono's `html` escapes every value that is not itself markup. */
export async function layOut(
  { name, heading, preview }: Head,
  body: Markup,
  footnote: Markup | string,
): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${STYLE.body}">
        ${preview && html`<div style="display:none">${preview}</div>`}
        <div style="${STYLE.column}">
          <p style="${STYLE.masthead}">${name}</p>
          <h1 style="${STYLE.heading}">${heading}</h1>
          ${body}
          <p style="${STYLE.footnote}">${footnote}</p>
        </div>
      </body>
    </html>`;
  return page.toString();
}
