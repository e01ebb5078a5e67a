import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { parseRssFeed } from 'feedsmith';

import { subscriber } from '../../api/test/support/account-helpers';
import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, field, openAs } from '../support/accounts';
import { LAUNCH_OPTIONS } from '../support/browser';
import { expectTopic, storageKey } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

const MARKUP = `</title></script><mark>"$&`;
const NAME = `Forum ${MARKUP}`;
const FIELDS = {
  Name: NAME,
  'Postal address': `1 High Street\nTown ${MARKUP}`,
  About: `Who we are ${MARKUP}`,
  Privacy: `What we keep ${MARKUP}`,
  Terms: `The rules ${MARKUP}`,
};

test('an empty install becomes a named newsroom, and markup stays text', async ({
  page,
  context,
  newsroom,
}) => {
  await openAs(page, await newsroom.editor(), '/editor');
  await button(page, 'Publication').tap();
  for (const [label, text] of Object.entries(FIELDS)) await field(page, label).fill(text);
  await field(page, 'Contact email').fill(`${MARKUP}@example.org`);
  await page.reload();
  await button(page, 'Save changes').tap();
  await expect(page.getByText('Enter one email address').first()).toBeVisible();
  await field(page, 'Contact email').fill("o'desk@example.org");
  await expectAccessible(page);
  await button(page, 'Save changes').tap();
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(page).toHaveTitle(`Publication · ${NAME}`);

  await page.goto('/settings');
  await expect(page.getByText(`${NAME}, version`)).toBeVisible();
  for (const title of ['About', 'Privacy', 'Terms'] as const) {
    const [opened] = await Promise.all([
      context.waitForEvent('page'),
      page.getByRole('link', { name: title }).tap(),
    ]);
    await expect(opened).toHaveTitle(`${title} · ${NAME}`);
    for (const text of [FIELDS[title], FIELDS['Postal address'], "o'desk@example.org"]) {
      await expect(opened.getByText(text)).toBeVisible();
    }
    await opened.close();
  }

  const { email } = (await subscriber(newsroom)).user;
  expect(newsroom.mailbox.messages.at(-1)!.subject).toBe(`Confirm your ${NAME} newsletter`);
  const topic = await newsroom.publish({ summary: 'Who pays?' });
  const mail = await newsroom.mailbox.next(email);
  expect(mail.from!.value).toEqual([{ name: NAME, address: 'newsroom@example.org' }]);
  const lines = mail.text!.trim().split('\n');
  expect([lines[0], ...lines.slice(-3)]).toEqual([
    'Who pays?',
    NAME,
    '1 High Street',
    `Town ${MARKUP}`,
  ]);

  const textAt = async (path: string) => (await fetch(newsroom.url + path)).text();
  expect(parseRssFeed(await textAt('/rss.xml')).title).toBe(NAME);
  expect(JSON.parse(await textAt('/manifest.webmanifest')).name).toBe(NAME);
  const paths = ['/', `/topic/${topic.id}/spectrum`, '/app-shell', '/unsubscribe'];
  for (const html of [mail.html, ...(await Promise.all(paths.map(textAt)))]) {
    expect(html).toContain('Forum &lt;/title&gt;');
    expect(html).not.toMatch(/<mark>|Opinion Spectrum News/);
  }

  await openApp(page, `/topic/${topic.id}`);
  await expect(page.locator('[property="og:site_name"]')).toHaveAttribute('content', NAME);
  const article = await page.locator('[type="application/ld+json"]').textContent();
  expect(JSON.parse(article!)).toMatchObject({ headline: topic.title, publisher: { name: NAME } });
  await button(page, 'Back').tap();
  await expect(page.getByText(NAME)).toBeVisible();
  await expect(page).toHaveTitle(NAME);
});

test('sign-up links to the privacy page, and a reader downloads their data', async ({
  page,
  newsroom,
}) => {
  await page.goto('/sign-in');
  await button(page, 'Create an account').tap();
  await expect(page.getByRole('link', { name: 'Privacy' })).toBeVisible();

  const reader = await newsroom.reader();
  const [{ id }] = (await newsroom.publish()).opinions;
  await succeeded(reader.put(`/opinions/${id}/reaction`, { choice: 'disagree' }));
  await openAs(page, reader, '/settings');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').tap(),
  ]);
  expect(file.suggestedFilename()).toBe('my-data.json');
  expect(JSON.parse(readFileSync(await file.path(), 'utf8'))).toMatchObject({
    account: reader.user,
    reactions: [{ opinionId: id, choice: 'disagree' }],
  });
});

test('Chromium can install the app, whose start address opens offline', async ({ newsroom }) => {
  const { title } = await newsroom.publish();
  // The usual context is a private one, in which nothing can be installed.
  const profile = await chromium.launchPersistentContext('', {
    ...LAUNCH_OPTIONS,
    baseURL: newsroom.url,
    serviceWorkers: 'allow',
  });
  try {
    const page = await profile.newPage();
    await openApp(page);
    await page.waitForFunction(
      (key) => navigator.serviceWorker.controller && localStorage.getItem(key),
      storageKey('topics'),
    );
    const devTools = await profile.newCDPSession(page);
    const { errors, data } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });

    await page.close();
    await newsroom.stop();
    const later = await profile.newPage();
    await later.goto(JSON.parse(data!).start_url);
    await expectTopic(later, title);
  } finally {
    await profile.close();
  }
});
