import type { IncomingMessage } from 'node:http';

import type { Context } from 'hono';

import type { Encoding, ReadyBody } from '../lib/ready-body';
import type { AppEnv } from './endpoint';

/** Devices ask again every time, and a proxy may serve a withdrawn topic for ten seconds at most. */
const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=10, must-revalidate';

const ACCEPTS: [Encoding, RegExp][] = [
  ['br', /\bbr\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i],
  ['gzip', /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i],
];

type Reply = { status: 200 | 304; headers: Record<string, string>; encoding?: Encoding };

/** The best encoding that the client takes, or a 304 if it has the body already. */
export function replyTo(request: IncomingMessage, body: ReadyBody): Reply {
  const { 'accept-encoding': accepted = '', 'if-none-match': known } = request.headers;
  const headers: Reply['headers'] = {
    ETag: body.etag,
    'Cache-Control': SHARED_BRIEFLY,
    Vary: 'Accept-Encoding',
  };
  if (known?.includes(body.etag.slice('W/'.length))) return { status: 304, headers };
  headers['Content-Type'] = body.contentType;
  const encoding = ACCEPTS.find(([, pattern]) => pattern.test(accepted))?.[0];
  if (encoding) headers['Content-Encoding'] = encoding;
  return { status: 200, headers, encoding };
}

export async function answerReady(c: Context<AppEnv>, body: ReadyBody): Promise<Response> {
  const { status, headers, encoding } = replyTo(c.env.incoming, body);
  if (status === 304) return new Response(null, { status, headers });
  const bytes = encoding ? await body.compressed(encoding) : body.bytes;
  return new Response(bytes as Uint8Array<ArrayBuffer>, { headers });
}
