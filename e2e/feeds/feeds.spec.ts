import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field, openAs } from '../support/accounts';
import { draftIn, position } from '../support/editor';
import { expect, test as base } from '../support/fixtures';

const item = (slug: string, title: string, author: string) =>
  `<item><title>${title}</title><link>https://example.org/${slug}</link><dc:creator>${author}</dc:creator></item>`;

const FEED = `<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>
  <title>The Sample Courier</title>
  ${item('stadium', 'Let the club pay for its stadium', 'Sports Desk')}
  ${item('tariff', 'A tariff is a tax on shoppers', 'Trade Desk')}
</channel></rss>`;

const test = base.extend<{ site: { url: string; isDown: boolean } }>({
  settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' },
  site: async ({ newsroom: _startedFirst }, use) => {
    const site = { url: '', isDown: false };
    const server = createServer((request, response) => {
      response.statusCode = site.isDown ? 500 : 200;
      response.end(request.url === '/feed' ? FEED : '<html><body>A page</body></html>');
    });
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    site.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await use(site);
    server.close();
  },
});

test('an added feed suggests articles, and a pick replaces the old one after asking', async ({
  page,
  newsroom,
  site,
}) => {
  const { open } = await draftIn(newsroom, { title: 'Do tariffs help?' });
  await open(page);
  await button(page, 'Suggest articles for opinion 2').click();
  await button(page, 'Manage feeds').click();
  await field(page, 'Feed address').fill(`${site.url}/page`);
  await button(page, 'Add feed').click();
  await expect(page.getByRole('alert')).toContainText('feed');
  await field(page, 'Feed address').fill(` ${site.url}/feed `);
  await button(page, 'Add feed').click();
  await expect(page.getByRole('listitem')).toContainText('2 articles');
  await button(page, 'Back').click();

  const headlines = page.getByRole('dialog').getByRole('checkbox');
  await expect(headlines.first()).toHaveText('A tariff is a tax on shoppers');
  await expectAccessible(page);
  await field(page, 'Search words').fill('stadiums');
  await field(page, 'Search words').press('Enter');
  await expect(headlines.first()).toHaveText('Let the club pay for its stadium');
  await headlines.first().click();
  await button(page, 'Use ticked').click();
  await confirmIn(page, 'Replace opinion 2?', 'Replace the article');

  await expect(field(page, 'Opinion 2 link')).toHaveValue('https://example.org/stadium');
  await expect(field(page, 'Opinion 2 headline')).toHaveValue('Let the club pay for its stadium');
  await expect(field(page, 'Opinion 2 publication')).toHaveValue('The Sample Courier');
  await expect(field(page, 'Opinion 2 byline (optional)')).toHaveValue('Sports Desk');
  await expect(field(page, 'Opinion 2 bullet 1')).toHaveValue('');
  await expect(position(page, 2, 2)).toBeChecked();
});

test('a feed shows its last error and can be removed, and one tap adds the starter list', async ({
  page,
  newsroom,
  site,
}) => {
  const editor = await newsroom.editor();
  await editor.post('/editor/sources', { url: `${site.url}/feed` });
  site.isDown = true;
  await newsroom.advance(2 * 60 * 60_000);
  // With its jobs stopped, the server never requests the starter list's addresses.
  await newsroom.stopJobs();

  await openAs(page, editor, '/editor');
  await button(page, 'Feeds').click();
  await expect(page.getByRole('listitem')).toContainText(/Last error: .*500/);
  await expectAccessible(page);
  await button(page, 'Remove The Sample Courier').click();
  await confirmIn(page, 'Remove this feed?', 'Remove feed');
  await expect(page.getByText('No feeds yet')).toBeVisible();

  await button(page, 'Add the starter list').click();
  await expect(page.getByRole('listitem').first()).toContainText('Not read yet');
  const { sources } = (await editor.get('/editor/sources')).body;
  await expect(page.getByRole('listitem')).toHaveCount(sources.length);
});
