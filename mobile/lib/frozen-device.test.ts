import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FROZEN_DIR = join(__dirname, '../../frozen');

// A phone holds the same values as the browser that they were saved from, in two places.
const isInKeychain = (key: string) => /\.(session|retired-tokens)$/.test(key);

test.each(readdirSync(FROZEN_DIR))('a phone keeps all that release %s saved', async (release) => {
  const read = (name: string) => JSON.parse(readFileSync(join(FROZEN_DIR, release, name), 'utf8'));
  const { sessions, topics } = read('record.json');
  const { opinions, correction: text, correctedAt: at } = topics.debated;
  const { picture = null, placement = null, corrections = [{ text, at }] } = topics.debated;
  const topic = { title: topics.debated.title, picture, placement, corrections };

  // A fresh start of the app, on a device that holds the copy.
  jest.resetModules();
  for (const [key, value] of Object.entries(read('device.json'))) {
    const store = isInKeychain(key)
      ? 'expo-secure-store'
      : '@react-native-async-storage/async-storage';
    await require(store).setItem(key, value);
  }
  await require('./device/device-storage').deviceStorage.load();
  require('./api/session-provider').setSessionProvider(
    require('@/stores/accounts/session').deviceSession,
  );
  require('./api/query-persistence').restoreQueries();

  expect(require('@/stores/accounts/session').currentSession()).toEqual(sessions.editor);
  expect(require('@/stores/filter/filter').currentFilter()).toEqual(['Sports']);
  expect(require('@/stores/settings/appearance').useAppearanceStore.getState().appearance).toBe(
    'dark',
  );
  expect(
    require('@/stores/editor/unsaved-work').useUnsavedWorkStore.getState().works,
  ).toMatchObject([{ values: { title: 'Half a thought', picture: null } }]);
  expect(require('@/stores/topics/saved-topics').savedTopics().recent[0]).toMatchObject(topic);

  const { tapQueue } = require('@/stores/reactions/reaction-queue');
  tapQueue.reload();
  expect(tapQueue.store.getState().taps).toMatchObject([
    { owner: sessions.editor.user.id, opinionId: opinions[1].id, choice: 'not_full_picture' },
  ]);
  const choicesKey = require('@/hooks/reactions/reaction-cache').reactionKeys.choices(
    sessions.editor.user.id,
  );
  expect(require('./api/query-client').queryClient.getQueryData(choicesKey)).toEqual({
    [opinions[0].id]: 'strong_support',
  });

  if (release === '0.1.0') return;
  expect(require('@/stores/publication/unsaved-publication').unsavedPublication.getState()).toEqual(
    { [sessions.editor.user.id]: { name: 'Half a name' } },
  );
  expect(require('@/stores/topics/bookmarks').bookmarkedTopics()).toMatchObject([topic]);
  expect(require('@/stores/topics/introduction').useIntroduction.getState().isDismissed).toBe(true);
  expect(require('@/stores/topics/shown-once').useShownOnce.getState().areOffersClosed).toBe(true);
  expect(require('@/stores/notices/reminder-time').useReminderTime.getState()).toEqual({
    hour: 18,
    minute: 30,
  });
});
