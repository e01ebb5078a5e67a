import { LARGEST_BODY_BYTES } from '@opinion-spectrum/contract';
import type { MiddlewareHandler, Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { Refusal } from '../lib/refusal';

function refuseLargeBody(): never {
  throw new Refusal(
    413,
    'too_large',
    `A request may hold at most ${LARGEST_BODY_BYTES / 1024} kB.`,
  );
}

const countStreamedBody = bodyLimit({ maxSize: LARGEST_BODY_BYTES, onError: refuseLargeBody });

/** Hono's own limit turns every body into a web stream, which only a chunked one needs. */
export const limitBody: MiddlewareHandler = (c, next) => {
  if (c.req.header('transfer-encoding')) return countStreamedBody(c, next);
  if (Number(c.req.header('content-length')) > LARGEST_BODY_BYTES) refuseLargeBody();
  return next();
};

/** An empty body counts as `{}`, so a call with only optional fields needs none. */
export async function readJson(c: Context): Promise<unknown> {
  try {
    return JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw new Refusal(400, 'malformed_json', 'The request body is not valid JSON.');
  }
}
