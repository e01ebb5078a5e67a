import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { PASSWORD } from '../../api/test/support/client';
import { button, enterPassword, field, tab } from '../support/accounts';
import { expect, test as base } from '../support/fixtures';

/** Stands where Sentry would, and keeps each request whole: address, headers and body. */
const test = base.extend<{ receiver: { dsn: string; received: string[] } }>({
  receiver: async ({ browserName: _ }, use) => {
    const received: string[] = [];
    const server = createServer(async (request, response) => {
      received.push([request.url, request.rawHeaders, await text(request)].join('\n'));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use({
      dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
      received,
    });
    server.close().closeAllConnections();
  },
});

// The page's policy allows only the DSN that the build was made with.
test.use({ serviceWorkers: 'block', bypassCSP: true });

test('without a DSN in the build, Sentry is never fetched', async ({ page, receiver }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.goto('/settings');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(fetched.filter((url) => url.includes('sentry'))).toEqual([]);
  expect(receiver.received).toEqual([]);
});

test('errors and failed calls are reported with nothing of the reader', async ({
  page,
  newsroom,
  receiver,
  pageFaults,
}) => {
  // A build holds its settings as JSON text, so this gives the one build a DSN.
  await page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace(/(\\?")extra\1:\{/g, `$&$1sentryDsn$1:$1${receiver.dsn}$1,`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  const topic = await newsroom.publish({ title: 'Zeppelin subsidies' });
  const { user } = await newsroom.reader('private.person@example.org');
  const reports = () => receiver.received.join('\n');

  await page.goto('/settings');
  await button(page, 'Sign in').tap();
  const signedIn = page.waitForResponse('**/auth/sign-in');
  await enterPassword(page, user.email);
  const { token } = await (await signedIn).json();

  await page.route('**/topics/search?*', (route) => route.fulfill({ status: 500, json: {} }));
  await tab(page, 'Search').tap();
  await field(page, 'Search topics').fill('embarrassing');
  await expect.poll(reports).toContain('GET /topics/search failed');

  await page.route('**/reaction', (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(`/topic/${topic.id}/spectrum?position=1`);
  await page.getByText('Strongly oppose').filter({ visible: true }).first().tap();
  await expect.poll(reports).toContain('PUT /opinions/:id/reaction failed');

  await page.evaluate((words) => {
    console.error(words);
    setTimeout(() => {
      throw new RangeError(words);
    });
    void Promise.reject({ [words]: words });
  }, `${topic.title}\n${user.email}\n${token}`);
  await expect.poll(reports).toContain('RangeError');
  await expect.poll(reports).toContain('onunhandledrejection');

  const secrets = [
    user.email,
    'private.person',
    user.id,
    token,
    PASSWORD,
    'embarrassing',
    'oppose',
  ];
  for (const secret of [...secrets, 'Zeppelin', topic.id, topic.opinions[0].id, 'breadcrumbs']) {
    expect(reports()).not.toContain(secret);
  }
  pageFaults.length = 0;
});
