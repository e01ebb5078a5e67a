import { DAY_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { expect, test } from './fixtures';
import { expectTopic, refusal, searchFor } from './steps';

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
