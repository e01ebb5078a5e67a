import { storageKey } from '@/constants/storage';
import { chooseFilter } from '@/stores/filter/filter';
import { dailyTopic, dailyTopics } from '@/test/topics';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from '@/lib/device/device-storage';
import { queryClient } from '@/lib/api/query-client';
import { savedTopics, saveNewest, saveOpened } from './saved-topics';

const titles = (topics) => topics.map(({ title }) => title);
const page = (topics, nextCursor: string | null = 'more') => ({ topics, nextCursor });

beforeEach(() => deviceStorage.removeItem('topics'));

test('the newest 30, the newest 30 under the filter and the last ten opened outlast a restart', () => {
  const all = dailyTopics(200, (number) => (number % 4 ? {} : { category: 'Sports' }));
  const sports = all.filter(({ category }) => category === 'Sports').slice(0, 30);
  chooseFilter(['Sports']);
  saveNewest(page(all.slice(0, 50)), []);
  saveNewest(page(sports), ['Sports']);
  all.slice(150).forEach(saveOpened);

  queryClient.clear();
  const { recent, opened } = savedTopics();
  expect(titles(recent)).toEqual([...new Set(titles([...all.slice(0, 30), ...sports]))]);
  expect(titles(opened)).toEqual(titles(all.slice(190).reverse()));
});

test("a topic that the server's first page passes over is dropped, and older ones stay", () => {
  const [first, second, third, fourth] = dailyTopics(4);
  saveNewest(page([first, second, third, fourth]), []);
  saveNewest(page([first, third]), []);
  expect(titles(savedTopics().recent)).toEqual(['Topic 1', 'Topic 3', 'Topic 4']);
  saveNewest(page([], null), []);
  expect(savedTopics()).toEqual({ recent: [], opened: [] });
});

test("the heaviest topics stay under Android's 2 MB for one key, and the newest are the ones kept", async () => {
  saveNewest(page(dailyTopics(30, () => ({ summary: '語'.repeat(60_000) }))), []);
  await deviceStorage.flush();
  expect(Buffer.byteLength((await AsyncStorage.getItem(storageKey('topics')))!)).toBeLessThan(2e6);
  expect(titles(savedTopics().recent)).toEqual(titles(dailyTopics(10)));
});

test('damaged storage reads as nothing saved', () => {
  deviceStorage.setItem('topics', '{"recent":');
  expect(savedTopics()).toEqual({ recent: [], opened: [] });
});

test('an older topic that was opened stays saved, as corrected, when a refresh reaches it', () => {
  saveOpened(dailyTopic(37));
  saveNewest(page(dailyTopics(60, () => ({ summary: 'Corrected.' }))), []);
  expect(savedTopics().opened).toMatchObject([{ title: 'Topic 37', summary: 'Corrected.' }]);
});
