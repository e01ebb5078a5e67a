import { WORDING } from '@opinion-spectrum/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { refreshTopics } from '@/hooks/topics/topics';
import { SERVER_URL } from '@/lib/platform/app-settings';
import { deviceStorage } from '@/lib/device/device-storage';
import { saveNewest } from '@/lib/topics/saved-topics';
import { chooseFilter } from '@/stores/filter';
import { currentAddress, NO_ANSWER, refusal, renderApp, serve } from '@/test/render';
import { dragBy } from '@/test/swipe';
import { archiveOf, dailyTopic, dailyTopics } from '@/test/topics';

const heading = (name: string) => screen.findByRole('heading', { name });
const tap = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const isSport = (number: number) => (number % 2 ? {} : { category: 'Sports' as const });

beforeEach(async () => {
  deviceStorage.removeItem('topics');
  await deviceStorage.flush();
});

test('a swipe to the left brings the older topic, whose button opens its spectrum', async () => {
  serve(archiveOf(dailyTopics(3)));
  await renderApp();
  await heading('Topic 1');
  expect(screen.queryByRole('heading', { name: 'Topic 2' })).toBeNull();

  await dragBy(-500);
  await heading('Topic 2');
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  tap(WORDING.spectrum);
  await waitFor(() => expect(currentAddress()).toMatch(/^\/topic\/topic-2\/spectrum/));
});

test('the filter returns to its first card, and an empty one can be cleared', async () => {
  serve(archiveOf(dailyTopics(4, isSport)));
  await renderApp();
  await heading('Topic 1');
  tap('Filter');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Sports, 2 topics' }));
  tap('Apply');
  await heading('Topic 2');

  act(() => chooseFilter(['Culture']));
  await heading('No topics match your filter');
  tap('Clear filter');
  await heading('Topic 1');
});

test("a launch opens on the server's newest topic, not on yesterday's saved one", async () => {
  saveNewest({ topics: [dailyTopic(2)], nextCursor: null }, []);
  serve(archiveOf(dailyTopics(2)));
  await renderApp();
  await heading('Topic 1');
  expect(screen.queryByText('New topic')).toBeNull();
});

test('a later topic waits behind the pill', async () => {
  const topics = dailyTopics(3).slice(1);
  serve(archiveOf(topics));
  await renderApp();
  await heading('Topic 2');

  topics.unshift(dailyTopic(1));
  await act(refreshTopics);
  await screen.findByText('New topic');
  await heading('Topic 2');
  tap('New topic');
  await heading('Topic 1');
});

test('with no answer, saved topics show under the banner and the filter works on them', async () => {
  saveNewest({ topics: dailyTopics(4, isSport), nextCursor: null }, []);
  chooseFilter(['Sports']);
  await deviceStorage.flush();
  serve({ 'GET /topics': NO_ANSWER, 'GET /overview': NO_ANSWER, 'GET /health': NO_ANSWER });
  await renderApp();
  await heading('Topic 2');
  expect(await screen.findByText(WORDING.offline)).toBeOnTheScreen();
});

test('loading gives way to a failure, and trying again to the empty state', async () => {
  let fail = () => {};
  const failure = new Promise((resolve) => (fail = () => resolve(refusal(500))));
  serve({ 'GET /topics': () => failure });
  await renderApp();
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  fail();
  await heading("Topics didn't load");

  serve(archiveOf([]));
  tap('Try again');
  await heading(WORDING.noTopics);
});

test('a topic is marked as read once it has been in front for a while', async () => {
  serve(archiveOf(dailyTopics(2)));
  await renderApp();
  await heading('Topic 1');
  await waitFor(() => expect(deviceStorage.getItem('reading-progress')).toContain('topic-1'));
  expect(screen.queryByText('Facts read')).toBeNull();
  tap('Older topic');
  tap('Newer topic');
  expect(await screen.findByText('Facts read')).toBeOnTheScreen();
});

test("a link opens its topic whatever the filter, and Share hands it to the system's sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  chooseFilter(['Sports']);
  await deviceStorage.flush();
  serve({ ...archiveOf([]), 'GET /topics/topic-9': dailyTopic(9) });
  await renderApp('/topic/topic-9');
  await heading('Topic 9');

  tap('Share');
  const url = `${SERVER_URL}/topic/topic-9`;
  const content = Platform.OS === 'ios' ? { url } : { message: `Topic 9\n${url}` };
  expect(share.mock.calls[0][0]).toMatchObject(content);
});

test('an unknown link says so', async () => {
  serve(archiveOf([]));
  await renderApp('/topic/nothing');
  expect(await heading('Topic not found')).toBeOnTheScreen();
});
