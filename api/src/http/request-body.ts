import { LARGEST_BODY_BYTES } from '@opinion-spectrum/contract';
import type { MiddlewareHandler, Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { Refusal } from '../lib/refusal';

function limitBodyTo(maxSize: number): MiddlewareHandler {
  function refuse(): never {
    const kB = maxSize / 1024;
    const most = kB < 1024 ? `${kB} kB` : `${kB / 1024} MB`;
    throw new Refusal(413, 'too_large', `A request may hold at most ${most}.`);
  }
  const countStreamedBody = bodyLimit({ maxSize, onError: refuse });

  // Hono's own limit turns every body into a web stream, which only a chunked one needs.
  return (c, next) => {
    if (c.req.header('transfer-encoding')) return countStreamedBody(c, next);
    if (Number(c.req.header('content-length')) > maxSize) refuse();
    return next();
  };
}

export const limitBody = limitBodyTo(LARGEST_BODY_BYTES);

export async function readUpload(c: Context, largestBytes: number): Promise<Buffer> {
  await limitBodyTo(largestBytes)(c, async () => {});
  return Buffer.from(await c.req.arrayBuffer());
}

/** An empty body counts as `{}`, so a call with only optional fields needs none. */
export async function readJson(c: Context): Promise<unknown> {
  try {
    return JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw new Refusal(400, 'malformed_json', 'The request body is not valid JSON.');
  }
}
