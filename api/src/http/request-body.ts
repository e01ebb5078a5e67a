import { LARGEST_BODY_BYTES } from '@opinion-spectrum/contract';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { Refusal } from '../lib/refusal';

async function limitBody(c: Context, maxSize: number): Promise<void> {
  function refuse(): never {
    const kB = maxSize / 1024;
    const most = kB < 1024 ? `${kB} kB` : `${kB / 1024} MB`;
    throw new Refusal(413, 'too_large', `A request may hold at most ${most}.`);
  }
  // Hono's own limit turns every body into a web stream, which only a chunked one needs.
  if (c.req.header('transfer-encoding')) {
    await bodyLimit({ maxSize, onError: refuse })(c, async () => {});
  } else if (Number(c.req.header('content-length')) > maxSize) refuse();
}

export async function readUpload(c: Context, largestBytes: number): Promise<Buffer> {
  await limitBody(c, largestBytes);
  return Buffer.from(await c.req.arrayBuffer());
}

/** An empty body counts as `{}`, so a call with only optional fields needs none. */
export async function readJson(c: Context): Promise<unknown> {
  await limitBody(c, LARGEST_BODY_BYTES);
  try {
    return JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw new Refusal(400, 'malformed_json', 'The request body is not valid JSON.');
  }
}
