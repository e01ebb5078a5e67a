import { MINUTE_MS } from '@opinion-spectrum/contract';

import { react, readersOf } from '../../api/test/support/crowd';
import { expect, type Phone, SCREENS, test } from './fixtures';
import { expectPosition, expectTopic, launchAs, openSpectrum, tab, toggle } from './steps';

const IMPORTANCE_HIGH = 6;

test.use({ phoneScreen: SCREENS.small });

/** Stands in for the system's schedule and tray, which outlast the app. */
function notificationCentre({ device }: Phone) {
  const daily = new Map<string, any>();
  const tray: any[] = [];
  device.standIns.ExpoNotificationScheduler = {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = JSON.parse(JSON.stringify({ identifier, content, trigger }));
      if (trigger?.type === 'daily') daily.set(identifier, request);
      else tray.push(request);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => void daily.delete(identifier),
  };
  device.standIns.ExpoNotificationPresenter = {
    dismissAllNotificationsAsync: async () => void tray.splice(0),
  };
  const reminders = () => [...daily.values()];
  const times = () => reminders().map(({ trigger }) => [trigger.hour, trigger.minute]);
  return { tray, reminders, times };
}

async function tapNotification(phone: Phone, request) {
  const response = { notification: { request } };
  phone.app.emitFrom('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', response);
  await phone.settle();
}

async function leaveAndReturn(phone: Phone) {
  await phone.setAppState('background');
  await phone.setAppState('active');
}

async function signOut(phone: Phone) {
  await phone.button('Sign out').tap();
  await expect(phone.getByText('Sign out?')).toBeVisible();
  await phone.button('Sign out').tap();
  await expect(phone.button('Sign in')).toBeVisible();
}

test('the reminder follows its time, the toggle, the permission and the sign-in', async ({
  phone,
  newsroom,
}) => {
  const { times, reminders } = notificationCentre(phone);
  const [reader] = await readersOf(newsroom, 1);
  await launchAs(phone, reader, '/settings');
  await toggle(phone, 'Daily topic').tap();
  expect(times()).toEqual([[8, 0]]);

  if (phone.platform === 'android') {
    const [id, channel] = phone
      .callsTo('ExpoNotificationChannelManager.setNotificationChannelAsync')
      .at(-1)!;
    expect([id, channel.importance]).toEqual([reminders()[0].trigger.channelId, IMPORTANCE_HIGH]);
    await phone.button(/^Daily reminder, 8:00/).tap();
  }
  await phone.pickDate(new Date(2030, 0, 15, 18, 30));
  expect(times()).toEqual([[18, 30]]);

  // A start that cannot learn the settings leaves the reminder alone.
  for (const key of phone.device.storage.keys())
    if (key.endsWith('queries')) phone.device.storage.delete(key);
  phone.close();
  await phone.setOnline(false);
  await phone.launch('/settings');
  expect(times()).toEqual([[18, 30]]);
  await phone.setOnline(true);

  await toggle(phone, 'Daily topic').tap();
  expect(times()).toEqual([]);
  await reader.put('/settings', { notifyDaily: true });
  await leaveAndReturn(phone);
  expect(times()).toEqual([[18, 30]]);

  phone.device.notificationPermission = 'denied';
  await leaveAndReturn(phone);
  expect(times()).toEqual([]);
  phone.device.notificationPermission = 'granted';
  await leaveAndReturn(phone);
  expect(times()).toEqual([[18, 30]]);

  await signOut(phone);
  expect(times()).toEqual([]);
});

test('a tap on the reminder opens the carousel from any screen', async ({ phone, newsroom }) => {
  const { reminders } = notificationCentre(phone);
  const [{ title }, [reader]] = [await newsroom.publish(), await readersOf(newsroom, 1)];
  await launchAs(phone, reader, '/settings');
  await toggle(phone, 'Daily topic').tap();

  await tapNotification(phone, reminders()[0]);
  await expectTopic(phone, title);
  await openSpectrum(phone);
  await tapNotification(phone, reminders()[0]);
  await expect(phone.button(/^Filter/)).toBeVisible();
});

test('a refusal stores and schedules nothing, and then leads to the system settings', async ({
  phone,
  newsroom,
}) => {
  const { times } = notificationCentre(phone);
  const [reader] = await readersOf(newsroom, 1);
  phone.device.allowsNotifications = false;
  await launchAs(phone, reader, '/settings');
  const opened = () =>
    phone.device.nativeCalls.filter(({ name }) => name.endsWith('.openSettings'));

  await toggle(phone, 'Daily topic').tap();
  await expect(phone.getByText('Enable in system settings')).toHaveCount(2);
  expect(opened()).toHaveLength(0);
  await toggle(phone, 'Daily topic').tap();
  expect(opened()).toHaveLength(1);
  expect(times()).toEqual([]);
  expect((await reader.get('/settings')).body).toMatchObject({
    notifyDaily: false,
    pushToken: null,
  });
});

test('two phones each show a milestone once, open its opinion, and clear it at sign-out', async ({
  newPhone,
  newsroom,
}) => {
  const [topic, readers] = [await newsroom.publish(), await readersOf(newsroom, 5)];
  await readers[0].put('/settings', { notifyMilestones: true });
  const sessions = [readers[0], await newsroom.signInByLink(readers[0].user.email)];
  for (const reader of readers) await react(reader, topic.opinions[2], 'disagree');
  await newsroom.runJobs();

  for (const session of sessions) {
    const phone = newPhone();
    const { tray } = notificationCentre(phone);
    phone.device.notificationPermission = 'granted';
    await launchAs(phone, session);
    await phone.wait(MINUTE_MS);
    await phone.launch();
    await tab(phone, 'Settings').tap();
    expect(tray).toMatchObject([
      { content: { body: expect.stringContaining(topic.opinions[2].headline) } },
    ]);

    await tapNotification(phone, tray[0]);
    await expectPosition(phone, 3);
    await phone.launch('/settings');
    await signOut(phone);
    expect(tray).toEqual([]);
  }
});
