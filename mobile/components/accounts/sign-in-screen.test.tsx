import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';

import { storageKey } from '@/constants/storage';
import { signInCancelled } from '@/lib/accounts/account-events';
import { deviceStorage } from '@/lib/device/device-storage';
import { pendingReturn, rememberReturn, requestSignIn } from '@/stores/sign-in-return';
import { currentAddress, refusal, renderApp, serve, sessionOf, signInAs } from '@/test/render';

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openSignIn() {
  await renderApp('/search');
  await act(async () => requestSignIn());
  expect(currentAddress()).toBe('/sign-in');
}

test('a password signs in, keeps the token in the keychain only, and leads back', async () => {
  const session = sessionOf('reader');
  const requests = serve({ 'POST /auth/sign-in': session });
  await openSignIn();
  fireEvent.changeText(screen.getByLabelText('Email'), ' Reader@Example.org ');
  fireEvent.changeText(screen.getByLabelText('Password'), ' spaces count ');
  await press('Sign in');

  await waitFor(() => expect(currentAddress()).toBe('/search'));
  expect(requests.find(({ call }) => call === 'POST /auth/sign-in')!.body).toEqual({
    email: 'reader@example.org',
    password: ' spaces count ',
  });
  expect(SecureStore.getItem(storageKey('session'))).toContain(session.token);
  expect(deviceStorage.names().map(deviceStorage.getItem).join()).not.toContain(session.token);
});

test("the server's refusals show beside the field, or above the button", async () => {
  serve({
    'POST /auth/email-link': refusal(422, { fields: { email: 'Enter an email address.' } }),
    'POST /auth/sign-in': refusal(429, { message: 'Too many tries.' }),
  });
  await openSignIn();
  await press('Email me a link');
  expect(await screen.findByText('Enter an email address.')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Email'), 'reader@example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a guess');
  await press('Sign in');
  expect(await screen.findByText('Too many tries.')).toBeVisible();
});

test('going back cancels, but a link that arrives over Sign-in does not', async () => {
  const onCancel = jest.fn();
  const stop = signInCancelled.add(onCancel);
  await openSignIn();
  await press('Back');
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(pendingReturn().path).toBe('/');

  serve({ 'POST /auth/email-link/verify': { ...sessionOf(), passwordCancelled: false } });
  await act(async () => requestSignIn());
  await act(async () => router.navigate('/sign-in/verify?token=abc'));
  await press('Confirm sign-in');
  await waitFor(() => expect(currentAddress()).toBe('/search'));
  expect(onCancel).toHaveBeenCalledTimes(1);
  stop();
});

test('a link that starts the app waits for a tap, and ends the sign-in that it replaces', async () => {
  signInAs('reader', 'earlier');
  rememberReturn('/settings');
  const requests = serve({
    'POST /auth/email-link/verify': { ...sessionOf(), passwordCancelled: false },
    'POST /auth/sign-out': '',
  });
  await renderApp('/sign-in/verify?token=abc');
  const authCalls = () => requests.filter(({ call }) => call.includes('/auth/'));
  expect(authCalls()).toEqual([]);

  await press('Confirm sign-in');
  await waitFor(() => expect(currentAddress()).toBe('/settings'));
  expect(authCalls()).toMatchObject([{ body: { token: 'abc' } }, { token: 'earlier-token' }]);
});
