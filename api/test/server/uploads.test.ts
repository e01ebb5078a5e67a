import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { API_PREFIX, LARGEST_BODY_BYTES } from '@opinion-spectrum/contract';
import { afterAll, expect, test } from 'vitest';

import { serveCalls } from '../../src/http/endpoint';
import { answerErrors } from '../../src/http/errors';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
const largestBytes = LARGEST_BODY_BYTES * 2;

const app = new OpenAPIHono().onError(answerErrors(newsroom.services.storage.log));
serveCalls(
  app,
  newsroom.services.accounts,
  { 'PUT /echo': { summary: 'Sends a file back', access: 'editor', file: { largestBytes } } },
  { 'PUT /echo': async ({ file }) => new Response(file) },
);
const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
await once(server, 'listening');
afterAll(() => void server.close());

const upload = (body, token = editor.token) =>
  fetch(`http://127.0.0.1:${server.address().port}${API_PREFIX}/echo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}` },
    body,
    duplex: 'half',
  });

test.for([
  { how: 'whole', bodyOf: (bytes) => bytes },
  { how: 'in chunks', bodyOf: (bytes) => new Blob([bytes]).stream() },
])("a file sent $how arrives unchanged, up to its call's own limit", async ({ bodyOf }) => {
  const file = randomBytes(largestBytes);
  const answer = await upload(bodyOf(file));
  expect(file.equals(Buffer.from(await answer.arrayBuffer()))).toBe(true);
  expect((await upload(bodyOf(randomBytes(largestBytes + 1)))).status).toBe(413);
});

test("a guest's file is refused before it is read", async () => {
  expect((await upload(new Blob([randomBytes(largestBytes + 1)]).stream(), '')).status).toBe(401);
});
