import { succeeded } from '../../api/test/support/client';
import { expect, test } from './fixtures';
import { field, launchAs, tab } from './steps';

test("an editor names the app, opens Settings' links and downloads their data", async ({
  phone,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  await launchAs(phone, editor, '/editor');
  await phone.button('Publication').tap();
  await field(phone, 'Name').fill('The Forum');
  await phone.button('Save changes').tap();
  await expect(phone.getByText('Publication saved.')).toBeVisible();
  expect((await succeeded(editor.get('/publication'))).name).toBe('The Forum');
  await phone.button('Back').tap();
  await tab(phone, 'Topics').tap();
  await expect(phone.getByText('The Forum')).toBeVisible();

  await tab(phone, 'Settings').tap();
  await phone.button('Download my data').tap();
  await expect(phone.getByText(/The Forum, version \d/)).toBeVisible();
  for (const name of ['About', 'Privacy', 'Terms']) await phone.getByRole('link', { name }).tap();
  const opened = phone.callsTo('ExpoWebBrowser.openBrowserAsync');
  expect(opened.map(([url]) => new URL(url).pathname)).toEqual(['/about', '/privacy', '/terms']);

  const [uri] = phone.callsTo('ExpoSharing.shareAsync')[0]!;
  expect(JSON.parse(phone.device.files.get(uri)!).account).toMatchObject(editor.user);
  await phone.button('Delete account').tap();
  await phone.button('Delete my account').tap();
  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  expect(phone.device.files.size).toBe(0);
});
