import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHOICES, POSITIONS } from '@opinion-spectrum/contract';
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { checkConnection } from '@/lib/api/connectivity';
import { deviceStorage } from '@/lib/device/device-storage';
import { TAP_PREFIX } from '@/lib/reactions/tap-queue';
import { currentAddress, NO_ANSWER, refusal, renderApp, serve, signInAs } from '@/test/render';

const topic = {
  id: 'tolls',
  title: 'Should the bridge have tolls?',
  publishAt: '2030-01-01T09:00:00.000Z',
  facts: [],
  opinions: POSITIONS.map((position) => ({
    id: `o${position}`,
    position,
    headline: `Argument ${position}`,
    url: 'https://example.org',
    bullets: [],
  })),
};

const countsOf = (...counts: number[]) =>
  Object.fromEntries(CHOICES.map((choice, row) => [choice, counts[row]]));
const tally = { opinionId: 'o1', total: 8, counts: countsOf(1, 0, 2, 5, 0) };
const reactedTo = (count: number) => ({
  reactions: topic.opinions
    .slice(0, count)
    .map(({ id }) => ({ opinionId: id, choice: 'disagree' })),
  nextCursor: null,
});

const USUAL = {
  'GET /time': () => ({ now: new Date().toISOString() }),
  'GET /health': {},
  'GET /topics/tolls': topic,
  'GET /me/reactions': reactedTo(0),
  'PUT /opinions/o1/reaction': { choice: 'disagree', tally },
};

async function open(address: string, answers = {}) {
  const requests = serve({ ...USUAL, ...answers });
  await renderApp(address);
  return requests;
}

const SPECTRUM = '/topic/tolls/spectrum?position=1';
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const tapsOnDisk = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(TAP_PREFIX));

// React Query tells its screens on a timer, which may fire between two of a test's steps.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(() => deviceStorage.names(TAP_PREFIX).forEach(deviceStorage.removeItem));

describe('the panel', () => {
  it('marks a tap at once, stores it before sending, and then shows the breakdown', async () => {
    signInAs();
    let storedAtSending;
    await open(SPECTRUM, {
      'PUT /opinions/o1/reaction': async () => {
        storedAtSending = await tapsOnDisk();
        return { choice: 'disagree', tally };
      },
    });
    await press('Disagree');
    expect(screen.getByRole('button', { name: 'Disagree' })).toBeSelected();
    expect(impactAsync).toHaveBeenCalled();

    expect(await screen.findByRole('button', { name: 'Disagree 63%' })).toBeSelected();
    expect(screen.getByRole('img', { name: /8 reactions: Strongly support 13%/ })).toBeVisible();
    expect(storedAtSending).toHaveLength(1);
    await waitFor(async () => expect(await tapsOnDisk()).toEqual([]));
    const announced = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
    expect(announced.some(([words]) => words.includes('Disagree 63%'))).toBe(Platform.OS === 'ios');
  });

  it('waits without figures while the server is unreachable', async () => {
    signInAs();
    await open(SPECTRUM, { 'PUT /opinions/o1/reaction': NO_ANSWER, 'GET /health': NO_ANSWER });
    await press('Disagree');
    expect(await screen.findByText('Waiting to send')).toBeVisible();
    expect(screen.queryByText(/%/)).toBeNull();

    serve(USUAL);
    await act(checkConnection);
    expect(await screen.findByText('8 reactions, including yours')).toBeVisible();
  });

  it('says why a reaction to a withdrawn debate waits', async () => {
    signInAs();
    await open(SPECTRUM, { 'PUT /opinions/o1/reaction': refusal(409, { code: 'withdrawn' }) });
    await press('Disagree');
    expect(await screen.findByText(/withdrawn. Your reaction waits seven days/)).toBeVisible();
  });

  it('still sends, with a warning, when the device cannot store the tap', async () => {
    signInAs();
    await open(SPECTRUM);
    const setItem = jest.mocked(AsyncStorage.setItem);
    const working = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('The disk is full'));
    await press('Disagree');
    expect(await screen.findByText(/can't store your reaction/)).toBeOnTheScreen();
    expect(await screen.findByText('8 reactions, including yours')).toBeVisible();
    setItem.mockImplementation(working);
  });

  it("finds the reader's choice on any page of their reactions", async () => {
    signInAs();
    await open(SPECTRUM, {
      'GET /me/reactions': ({ params }) =>
        params.cursor ? reactedTo(1) : { reactions: [], nextCursor: 'second' },
      'GET /opinions/o1/tally': { opinionId: 'o1', total: 3, counts: null },
    });
    const chosen = await screen.findByRole('button', { name: 'Disagree Too few reactions yet' });
    expect(chosen).toBeSelected();
  });

  it("carries a guest's tap through Sign-in", async () => {
    const requests = await open(SPECTRUM);
    await press('Disagree');
    await waitFor(() => expect(currentAddress()).toBe('/sign-in'));
    await act(async () => signInAs());

    expect(await screen.findByRole('button', { name: 'Disagree 63%' })).toBeSelected();
    expect(currentAddress()).toBe(SPECTRUM);
    expect(requests.filter(({ call }) => call.startsWith('PUT /opinions'))).toHaveLength(1);
  });
});

describe('the recap', () => {
  const camps = { left: { readers: 5, supporters: 1 }, right: { readers: 8, supporters: 7 } };
  const recap = {
    commonGround: null,
    opinions: topic.opinions.map(({ id, position }) => ({
      opinionId: id,
      position,
      choice: 'disagree',
      tally,
      camps,
    })),
  };

  it('is not asked for until all four have a reaction', async () => {
    signInAs();
    const requests = await open('/topic/tolls/recap', { 'GET /me/reactions': reactedTo(2) });
    expect(await screen.findByText('2 more to go')).toBeVisible();
    expect(requests.filter(({ call }) => call.endsWith('/recap'))).toEqual([]);
    await press('Keep reading');
    await waitFor(() => expect(currentAddress()).toBe('/topic/tolls/spectrum?position=3'));
  });

  it('can be tried again after a failure, and admits when the sides agree on nothing', async () => {
    signInAs();
    const answers = { ...USUAL, 'GET /me/reactions': reactedTo(4) };
    await open('/topic/tolls/recap', { ...answers, 'GET /topics/tolls/recap': refusal(500) });
    expect(await screen.findByText("The recap didn't load")).toBeVisible();

    serve({ ...answers, 'GET /topics/tolls/recap': recap });
    await press('Try again');
    expect(await screen.findByText('No common ground yet')).toBeVisible();
    expect(screen.getByText(/No opinion here has won over/)).toBeVisible();
    expect(screen.getAllByText('63%')).toHaveLength(4);
  });
});

describe('Your range', () => {
  const range = { debatesStarted: 0, debatesCompleted: 0, positions: [], skipped: [] };

  it('says that it needs a connection, then invites a first reaction', async () => {
    signInAs();
    const down = { 'GET /me/range': NO_ANSWER, 'GET /health': NO_ANSWER };
    await open('/range', down);
    expect(await screen.findByText('Your range needs a connection')).toBeVisible();

    serve({ ...USUAL, 'GET /me/range': range });
    await act(checkConnection);
    expect(await screen.findByText('No reactions yet')).toBeVisible();
  });

  it('links to a skipped opinion by the name of its end', async () => {
    signInAs();
    const skipped = [
      { topicId: 'tolls', title: 'Tolls', leftLabel: 'Free', rightLabel: 'Paid', positions: [4] },
    ];
    await open('/range', { 'GET /me/range': { ...range, debatesStarted: 1, skipped } });
    await press('Paid: Tolls', 'link');
    await waitFor(() => expect(currentAddress()).toBe('/topic/tolls/spectrum?position=4'));
  });
});
