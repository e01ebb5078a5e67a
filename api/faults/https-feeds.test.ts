import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { succeeded } from '../test/support/client';
import { articlePage, homePage, openFeedSite, rss } from '../test/support/feed-site';
import { selfSignedIn } from './proxies';
import { prepareSite } from './server-process';

test('the shipped server reads feeds and pages over https, if it trusts the site', async () => {
  const { settings, startInstance } = await prepareSite('embedded');
  async function openSecureSite() {
    const { key, certificate } = selfSignedIn(settings.DATA_DIR);
    const site = await openFeedSite({ key: readFileSync(key), cert: readFileSync(certificate) });
    onTestFinished(site.close);
    site.serve('/feed', rss([{ title: 'Cap rents' }]));
    return {
      certificate,
      home: site.serve('/', homePage('/feed')),
      article: site.serve('/a', articlePage('')),
    };
  }
  const untrusted = await openSecureSite();
  const trusted = await openSecureSite();
  const instance = await startInstance({
    FEED_PRIVATE_HOSTS: '127.0.0.1',
    NODE_EXTRA_CA_CERTS: trusted.certificate,
  });
  const editor = await instance.editor();

  await succeeded(editor.post('/editor/sources', { url: trusted.home }));
  expect((await editor.get('/editor/stories')).body.stories).toMatchObject([
    { title: 'Cap rents' },
  ]);
  const found = await succeeded(editor.post('/editor/articles/lookup', { url: trusted.article }));
  expect(found.headline).toBe('Rents must fall');

  for (const path of ['/editor/sources', '/editor/articles/lookup']) {
    const { body } = await editor.post(path, { url: untrusted.article });
    expect(body.error.fields.url).toBe("The site's security certificate is not valid.");
  }
  expect(await instance.signal('SIGTERM')).toBe(0);
});
