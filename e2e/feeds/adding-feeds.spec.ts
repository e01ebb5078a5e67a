import { homePage, openFeedSite, opml, rss } from '../../api/test/support/feed-site';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field, openAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test.use({ settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

test('feeds are added by site and by file, named and removed, also when answers are lost', async ({
  page,
  newsroom,
}) => {
  const site = await openFeedSite();
  const feed = site.serve('/feed', rss([{ title: 'Cap rents' }], 'News, Politics, Opinion'));
  const other = site.serve('/other', rss([{ title: 'Build more' }]));
  const loseNextAnswer = (address: string) =>
    page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const rows = page.getByRole('listitem');
  await openAs(page, await newsroom.editor(), '/editor/sources');
  await expect(page.getByText('No feeds yet')).toBeVisible();

  await loseNextAnswer('**/api/v1/editor/sources');
  await field(page, 'Feed address').fill(site.serve('/', homePage('/feed')));
  await button(page, 'Add feed').click();
  await expect(page.getByText('Feed added.')).toBeVisible();
  await expect(rows).toContainText(feed);

  await button(page, 'Rename News, Politics, Opinion').click();
  await field(page, 'Feed name').fill('Harbour Post');
  await expectAccessible(page);
  await button(page, 'Save name').click();
  await expect(rows).toContainText('Harbour Post');
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'Feed address').fill(feed);
  await button(page, 'Add feed').click();
  await expect(page.getByText('Already listed, as Harbour Post.')).toBeVisible();

  const file = opml(`<outline xmlUrl="${feed}"/><outline text="Mill Review" xmlUrl="${other}"/>`);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import OPML').click();
  await (
    await choosing
  ).setFiles({ name: 'feeds.opml', mimeType: 'text/xml', buffer: Buffer.from(file) });
  await expect(page.getByText('Added 1 feed. Already listed: 1.')).toBeVisible();
  await expect(rows.last()).toContainText(/Mill Review.*1 article/);

  await loseNextAnswer('**/api/v1/editor/sources/*');
  await button(page, 'Remove Mill Review').click();
  await confirmIn(page, 'Remove this feed?', 'Remove feed');
  await expect(rows).toHaveCount(1);
  await expect(page.getByText(/try again/i)).toBeHidden();
  site.close();
});
