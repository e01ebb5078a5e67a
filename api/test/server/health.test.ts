import { expect, test } from 'vitest';

import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

test('the health check succeeds once the server is up', async () => {
  expect(await newsroom.guest.get('/health')).toMatchObject({ status: 200, body: { ready: true } });
});

test('the OpenAPI document describes the routes', async () => {
  const { body } = await newsroom.guest.get('/openapi.json');
  expect(body.paths['/health'].get.security).toEqual([]);
});

test('an unknown route gets the one error shape', async () => {
  expect(await newsroom.guest.get('/nowhere')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});
