import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { signOutWarnings } from '@/lib/accounts/account-events';
import { useAppearanceStore } from '@/stores/appearance';
import { currentSession } from '@/stores/session';
import { findWork, keepWork } from '@/stores/unsaved-work';
import { currentAddress, NO_ANSWER, renderApp, serve, signInAs } from '@/test/render';

const NOTICE = { id: '1', kind: 'daily', title: "Today's debate", body: 'Buses', topicId: 'buses' };

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const toggle = (name: string) => screen.getByRole('switch', { name });
// iOS and Android name the native property differently.
const isOn = (name: string) => toggle(name).props.value ?? toggle(name).props.on;
const flip = (name: string) => act(async () => fireEvent(toggle(name), 'valueChange', true));

function permitNotifications(answer: 'granted' | 'denied') {
  let status = 'undetermined';
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockImplementation(async () => ({ status }) as any);
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockImplementation(async () => ({ status: (status = answer) }) as any);
}

async function openSettings(answers = {}) {
  const user = signInAs('reader');
  const settings = {
    userId: user.id,
    notifyDaily: false,
    notifyMilestones: false,
    newsletter: false,
    newsletterConfirmedAt: null,
    pushToken: null,
    categoriesFilter: [],
  };
  serve({
    'GET /me': user,
    'GET /settings': () => ({ ...settings }),
    'PUT /settings': ({ body }) => ({ ...Object.assign(settings, body) }),
    ...answers,
  });
  await renderApp('/settings');
  await screen.findByRole('switch', { name: 'Newsletter' });
  return settings;
}

test('with permission, a collected notice becomes a system notification that opens its topic', async () => {
  permitNotifications('granted');
  const settings = await openSettings({ 'POST /me/notices/collect': { notices: [NOTICE] } });
  await flip('Daily topic');

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  expect(settings).toMatchObject({
    notifyDaily: true,
    pushToken: expect.stringMatching(/^local-/),
  });
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0];
  expect(request.content).toMatchObject({ title: NOTICE.title, body: NOTICE.body });

  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  await act(async () => onTap({ notification: { request } } as any));
  expect(currentAddress()).toBe('/topic/buses');
});

test('when permission is denied, nothing is stored and the toggles lead to the system settings', async () => {
  permitNotifications('denied');
  const settings = await openSettings();
  await flip('Daily topic');
  expect(await screen.findAllByText('Enable in system settings')).toHaveLength(2);
  expect(Linking.openSettings).not.toHaveBeenCalled();

  await flip('Reaction milestones');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(settings).toMatchObject({ notifyDaily: false, notifyMilestones: false, pushToken: null });
});

test('a switch moves at once, and moves back with a message when the save fails', async () => {
  let answer;
  await openSettings({ 'PUT /settings': () => new Promise((resolve) => (answer = resolve)) });
  await flip('Newsletter');
  await waitFor(() => expect(isOn('Newsletter')).toBe(true));

  await act(async () => answer(NO_ANSWER));
  expect(await screen.findByText(/Not saved/)).toBeVisible();
  expect(isOn('Newsletter')).toBe(false);
});

test('signing out warns of unsent work first', async () => {
  const stop = signOutWarnings.add(() => 'Two reactions are unsent.');
  await openSettings();
  await press('Sign out');
  expect(screen.getByText(/Two reactions are unsent/)).toBeVisible();
  expect(currentSession()).not.toBeNull();

  await press('Sign out anyway');
  expect(currentSession()).toBeNull();
  stop();
});

test('a deletion that fails says so, and leaves the reader signed in', async () => {
  await openSettings({ 'DELETE /me': NO_ANSWER });
  await press('Delete account');
  await press('Delete my account');
  expect(await screen.findByText(/Not deleted/)).toBeVisible();
  expect(currentSession()).not.toBeNull();
});

test("deletion clears the device, except for another account's unsaved work", async () => {
  const works = ['reader-id', 'colleague'].map((editorId) => ({ editorId, topicId: '1' }) as any);
  works.forEach(keepWork);
  useAppearanceStore.setState({ appearance: 'dark' });
  await openSettings({ 'DELETE /me': '' });
  await press('Delete account');
  await press('Delete my account');

  await waitFor(() => expect(currentSession()).toBeNull());
  expect(useAppearanceStore.getState().appearance).toBe('system');
  expect(works.map(findWork)).toEqual([undefined, works[1]]);
});
