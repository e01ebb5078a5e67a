import { codeIn, otherCode, signIn, statusOfMe } from '../../api/test/support/account-helpers';
import { BUILT_FOR } from '../../scripts/phone-bundles';
import { storageKey } from '../support/carousel';
import { expect, type Phone, SCREENS, test } from './fixtures';
import { enterPassword, field, heading, launchAs, tab } from './steps';

const EMAIL = 'reader@example.org';
const NEW_PASSWORD = 'a quite different phrase';

test.use({ phoneScreen: SCREENS.small });

/** The mailed link, on the host that the bundles were built for. */
const linkIn = (text: string) => BUILT_FOR + /\/sign-in\/verify\?\S+/.exec(text)![0];

async function openSignIn(phone: Phone) {
  await phone.launch();
  await tab(phone, 'Settings').tap();
  await phone.button('Sign in').tap();
}

async function askForMail(phone: Phone, way: string) {
  await openSignIn(phone);
  await field(phone, 'Email').fill(EMAIL);
  await phone.button(way).tap();
  await expect(heading(phone, 'Check your email')).toBeInViewport();
}

async function saveNewPassword(phone: Phone) {
  await field(phone, 'New password').fill(NEW_PASSWORD);
  await phone.button('Save password').tap();
  await expect(phone.getByText(/^Password saved/)).toBeVisible();
}

test('a password signs in and leads back, and only the keychain holds the token', async ({
  phone,
  newsroom,
}) => {
  await newsroom.reader(EMAIL);
  await openSignIn(phone);
  await phone.button('Email me a link').tap();
  await expect(phone.getByText(/^Enter an email address/)).toBeVisible();
  await enterPassword(phone, EMAIL, 'a guess');
  await expect(phone.getByText(/password is wrong/)).toBeVisible();

  await enterPassword(phone, ' Reader@Example.org ');
  await expect(phone.button('Sign out')).toBeVisible();
  const { token } = JSON.parse(phone.device.keychain.get(storageKey('session'))!).state.session;
  expect([...phone.device.storage.values()].join()).not.toContain(token);
});

test('the mailed code signs in, after a wrong one', async ({ phone, newsroom }) => {
  await askForMail(phone, 'Email me a link');
  const code = codeIn(await newsroom.mailbox.next(EMAIL));
  await field(phone, 'Code').fill(otherCode(code));
  await phone.button('Continue').tap();
  await expect(phone.getByText(/^This code is not right/)).toBeInViewport();
  await field(phone, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.button('Continue').tap();
  await expect(phone.button('Sign out')).toBeVisible();
});

test('a forgotten password is reset by code', async ({ phone, newsroom }) => {
  await newsroom.signInByLink(EMAIL);
  await askForMail(phone, 'Forgot password');
  await field(phone, 'Code').fill(codeIn(await newsroom.mailbox.next(EMAIL)));
  await phone.button('Continue').tap();
  await saveNewPassword(phone);
  await expect(phone.button('Sign out')).toBeVisible();
  expect((await signIn(newsroom, EMAIL, NEW_PASSWORD)).status).toBe(200);
});

test('a forgotten password is reset by the link on another phone', async ({
  phone,
  newPhone,
  newsroom,
}) => {
  await newsroom.signInByLink(EMAIL);
  await askForMail(phone, 'Forgot password');
  const other = newPhone();
  await other.launch(linkIn((await newsroom.mailbox.next(EMAIL)).text!));
  await other.button('Confirm sign-in').tap();
  await saveNewPassword(other);
  expect((await signIn(newsroom, EMAIL, NEW_PASSWORD)).status).toBe(200);
});

test('a link that arrives over "Check your email" leads back to where sign-in began', async ({
  phone,
  newsroom,
}) => {
  await askForMail(phone, 'Email me a link');
  await phone.openLink(linkIn((await newsroom.mailbox.next(EMAIL)).text!));
  await phone.button('Confirm sign-in').tap();
  await expect(phone.button('Sign out')).toBeVisible();
});

test('a link that starts the app waits for a tap, and ends the sign-in that it replaces', async ({
  phone,
  newsroom,
}) => {
  const earlier = await newsroom.reader();
  await launchAs(phone, earlier, linkIn(await newsroom.signInLink(EMAIL)));
  await expect(heading(phone, 'One more tap')).toBeInViewport();
  expect(await statusOfMe(earlier)).toBe(200);
  await phone.button('Confirm sign-in').tap();
  await expect(phone.getByText(`Signed in as ${EMAIL}.`)).toBeVisible();
  await expect.poll(() => statusOfMe(earlier)).toBe(401);
});
