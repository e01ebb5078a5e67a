import { SHARED_CACHE_SECONDS } from '@opinion-spectrum/contract';
import type { Context } from 'hono';

import type { Encoding, ReadyBody } from '../lib/ready-body';
import type { AppEnv } from './endpoint';

/** Devices ask again every time, and a proxy may serve a withdrawn topic for ten seconds at most. */
const SHARED_BRIEFLY = `public, max-age=0, s-maxage=${SHARED_CACHE_SECONDS}, must-revalidate`;

const ACCEPTS: [Encoding, RegExp][] = [
  ['br', /\bbr\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i],
  ['gzip', /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i],
];

/** Sends the best encoding that the client takes, unless it has the body already. */
export async function answerReady(c: Context<AppEnv>, body: ReadyBody): Promise<Response> {
  const { 'accept-encoding': accepted, 'if-none-match': known } = c.env.incoming.headers;
  const headers: Record<string, string> = {
    ETag: body.etag,
    'Cache-Control': SHARED_BRIEFLY,
    Vary: 'Accept-Encoding',
  };
  if (known?.includes(body.etag.slice('W/'.length))) {
    return new Response(null, { status: 304, headers });
  }

  headers['Content-Type'] = body.contentType;
  const encoding = accepted && ACCEPTS.find(([, pattern]) => pattern.test(accepted))?.[0];
  if (encoding) headers['Content-Encoding'] = encoding;
  const bytes = encoding ? await body.compressed(encoding) : body.bytes;
  return new Response(bytes as Uint8Array<ArrayBuffer>, { headers });
}

export async function answerPage(
  c: Context<AppEnv>,
  page: ReadyBody,
  policy: string,
): Promise<Response> {
  const response = await answerReady(c, page);
  response.headers.set('Content-Security-Policy', policy);
  return response;
}
