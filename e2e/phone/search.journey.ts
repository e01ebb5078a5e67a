import { DAY_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { daysAgo } from '../support/carousel';
import { expect, test } from './fixtures';
import { expectTopic, refusal, searchFor, tab } from './steps';

test('acceptance 9: "tariffs" finds an archived topic, and a tap opens it', async ({
  phone,
  newsroom,
}) => {
  const { id, title } = await newsroom.publish({ title: 'Do tariffs help?', category: 'Business' });
  await newsroom.publish();
  await newsroom.advance(31 * DAY_MS);
  expect(await succeeded(newsroom.guest.get(`/topics/${id}`))).toMatchObject({ state: 'archived' });

  await phone.launch();
  await searchFor(phone, 'tariffs');
  await phone.getByRole('link', { name: /^Do tariffs help\?, Business, / }).tap();
  await expectTopic(phone, title);
});

test('the archive reaches last year in four taps, and a saved topic opens offline', async ({
  phone,
  newsroom,
}) => {
  const { publishAt } = await newsroom.publish({ title: 'A year ago', publishAt: daysAgo(365) });
  await newsroom.publish({ title: 'Just in' });
  await phone.launch();
  await tab(phone, 'Search').tap();
  await expect(phone.getByRole('link')).toHaveCount(2);
  await expect(phone).toBeUsable();
  await phone.button('Month').tap();
  await expect(phone).toBeUsable();
  const name = new Date(publishAt).toLocaleDateString('en-US', { month: 'short', year: 'numeric' });
  await phone.getByLabel(name).tap();
  await expect(phone.getByRole('link')).toHaveCount(1);
  await phone.getByRole('link').tap();
  await phone.button('Save topic').tap();

  await phone.setOnline(false);
  await phone.launch();
  await tab(phone, 'Search').tap();
  await phone.getByLabel(/^Saved$/).tap();
  await phone.getByRole('link').tap();
  await expectTopic(phone, 'A year ago');
});

test('a late answer never replaces a newer one', async ({ phone, newsroom }) => {
  await newsroom.publish({ title: 'Buses' });
  await newsroom.publish({ title: 'Trains' });
  const release = phone.network.hold(/q=buses/);
  await phone.launch();
  await searchFor(phone, 'buses');
  await expect(phone.getByLabel('Searching')).toBeVisible();
  await searchFor(phone, 'trains');
  await expect(phone.getByRole('link')).toContainText('Trains');

  release();
  await phone.settle();
  await expect(phone.getByRole('link')).toContainText('Trains');
});

test('a search without a result says why', async ({ phone }) => {
  await phone.launch();
  await searchFor(phone, 'first');
  await expect(phone.getByText('No matching topics')).toBeVisible();

  phone.network.route(/search/, refusal(500));
  await searchFor(phone, 'second');
  await expect(phone.getByText('The search failed')).toBeVisible();

  await phone.setOnline(false);
  await searchFor(phone, 'third');
  await expect(phone.getByText('Search needs a connection')).toBeVisible();
});
