import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../../src/lib/config';
import { openNewsroom } from '../support/newsroom';

async function associationFiles(settings: Record<string, string>) {
  const newsroom = await openNewsroom(settings);
  onTestFinished(() => newsroom.close());
  // Neither Apple nor Google follows a redirect.
  const get = (name: string) => fetch(`${newsroom.url}/.well-known/${name}`, { redirect: 'error' });
  return Promise.all([get('apple-app-site-association'), get('assetlinks.json')]);
}

test('both association files name the app, however the settings were typed', async () => {
  const [apple, android] = await associationFiles({
    APP_ID: 'org.example.news',
    APPLE_TEAM_ID: ' abcde12345 ',
    ANDROID_CERT_SHA256: `${'AB:'.repeat(31)}AB, ${'0f'.repeat(32)}`,
  });
  for (const { headers } of [apple, android]) {
    expect(headers.get('content-type')).toMatch(/^application\/json/);
  }
  const apps = ['ABCDE12345.org.example.news'];
  const components = [{ '/': '/' }, { '/': '/sign-in/verify' }, { '/': '/topic/*' }];
  expect(await apple.json()).toEqual({
    applinks: { details: [{ appIDs: apps, components }] },
    webcredentials: { apps },
  });
  expect(await android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.news',
        sha256_cert_fingerprints: [`${'AB:'.repeat(31)}AB`, `${'0F:'.repeat(31)}0F`],
      },
    },
  ]);
});

test('a server without a phone app has neither file', async () => {
  expect((await associationFiles({})).map(({ status }) => status)).toEqual([404, 404]);
});

test.each([
  ['APP_ID', 'org.my-paper.news'],
  ['APP_ID', 'news'],
  ['APPLE_TEAM_ID', 'ABCDE12345.org.example.news'],
  ['ANDROID_CERT_SHA256', `${'AB:'.repeat(19)}AB`],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}: must`);
});
