import { codeIn, provenReader, statusOfMe } from '../../api/test/support/account-helpers';
import { succeeded } from '../../api/test/support/client';
import { spectrumOf } from '../support/reactions';
import { expect, test } from './fixtures';
import { choiceButton, field, launchAs, refusal, toggle } from './steps';

test('acceptance 12: the newsletter is pending until the mailed code is entered', async ({
  phone,
  newsroom,
}) => {
  const reader = await provenReader(newsroom);
  const confirmedAt = async () => (await succeeded(reader.get('/settings'))).newsletterConfirmedAt;
  await launchAs(phone, reader, '/settings');
  await toggle(phone, 'Newsletter').tap();
  await expect(phone.getByText('Pending')).toBeVisible();
  expect(await confirmedAt()).toBeNull();

  await field(phone, 'Confirmation code').fill(
    codeIn(await newsroom.mailbox.next(reader.user.email)),
  );
  await field(phone, 'Confirmation code').submit();
  await expect(phone.getByText('Subscribed')).toBeVisible();
  expect(await confirmedAt()).not.toBeNull();
});

test('a switch moves at once, and moves back with a message when the save is refused', async ({
  phone,
  newsroom,
}) => {
  await launchAs(phone, await provenReader(newsroom), '/settings');
  const release = phone.network.hold(/PUT .*settings/);
  phone.network.route(/PUT .*settings/, refusal(429));
  await toggle(phone, 'Newsletter').tap();
  await expect(toggle(phone, 'Newsletter')).toBeChecked();

  release();
  await expect(phone.getByText('Not saved')).toBeVisible();
  await expect(toggle(phone, 'Newsletter')).not.toBeChecked();
});

test('signing out warns of an unsent reaction first', async ({ phone, newsroom }) => {
  const reader = await provenReader(newsroom);
  await launchAs(phone, reader, spectrumOf(await newsroom.publish()));
  await expect(choiceButton(phone, 'disagree')).toBeVisible();
  await phone.setOnline(false);
  await choiceButton(phone, 'disagree').tap();
  await phone.openLink('/settings');

  await phone.button('Sign out').tap();
  await expect(phone.getByText('reaction')).toBeVisible();
  await phone.button('Sign out anyway').tap();
  await expect(phone.getByText('You are signed out.')).toBeVisible();
  expect(
    [...phone.device.keychain].find(([key]) => key.endsWith('.session'))?.[1] ?? '',
  ).not.toContain(reader.token);
});

test('a refused deletion says so, and a deletion clears the account and the device', async ({
  phone,
  newsroom,
}) => {
  const reader = await provenReader(newsroom);
  async function deleteAccount() {
    await phone.button('Delete account').tap();
    await phone.button('Delete my account').tap();
  }
  await launchAs(phone, reader, '/settings');
  await phone.getByLabel('Dark').tap();
  await expect(phone.getByLabel('Dark')).toBeChecked();

  const mend = phone.network.route(/^DELETE/, refusal(429));
  await deleteAccount();
  await expect(phone.getByText('Not deleted')).toBeVisible();

  mend();
  await deleteAccount();
  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await expect(phone.getByLabel('Dark')).not.toBeChecked();
  expect(await statusOfMe(reader)).toBe(401);
  expect([...phone.device.storage, ...phone.device.keychain].join()).not.toContain(reader.user.id);
});
