import type { IncomingMessage } from 'node:http';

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

/** The forms in which one body can be sent. */
export type Variant = Encoding | 'plain' | 'unchanged';

/** The best encoding that the client takes, unless it has the body already. */
export function variantFor({ headers }: IncomingMessage, body: ReadyBody): Variant {
  const { 'accept-encoding': accepted, 'if-none-match': known } = headers;
  if (known?.includes(body.etag.slice('W/'.length))) return 'unchanged';
  return (accepted && ACCEPTS.find(([, pattern]) => pattern.test(accepted))?.[0]) || 'plain';
}

export type Reply = { status: 200 | 304; headers: Record<string, string>; bytes?: Buffer };

export async function replyWith(body: ReadyBody, variant: Variant): Promise<Reply> {
  const headers: Reply['headers'] = {
    ETag: body.etag,
    'Cache-Control': SHARED_BRIEFLY,
    Vary: 'Accept-Encoding',
  };
  if (variant === 'unchanged') return { status: 304, headers };
  headers['Content-Type'] = body.contentType;
  if (variant === 'plain') return { status: 200, headers, bytes: body.bytes };
  headers['Content-Encoding'] = variant;
  return { status: 200, headers, bytes: await body.compressed(variant) };
}

export async function answerReady(c: Context<AppEnv>, body: ReadyBody): Promise<Response> {
  const { bytes, ...init } = await replyWith(body, variantFor(c.env.incoming, body));
  return new Response((bytes as Uint8Array<ArrayBuffer> | undefined) ?? null, init);
}
