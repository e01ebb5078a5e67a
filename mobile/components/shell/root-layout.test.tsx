import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { tabRetapped } from '@/hooks/ui/use-tab-retap';
import { setSession } from '@/stores/session';
import { currentAddress, renderApp, renderScreen, serve, signInAs } from '@/test/render';

import { EditorsOnly } from './editors-only';

const tab = (name: string) => screen.getByRole('tab', { name });

test('a tab opens its screen, and a second tap on it is announced', async () => {
  const onRetap = jest.fn();
  const stop = tabRetapped.add(onRetap);
  await renderApp('/settings');

  fireEvent.press(tab('Search'));
  expect(currentAddress()).toBe('/search');
  expect(tab('Search')).toBeSelected();
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  expect(onRetap).not.toHaveBeenCalled();

  fireEvent.press(tab('Search'));
  expect(onRetap).toHaveBeenCalledWith('/search');
  stop();
});

test('the Editor tab follows the role that the server gives now', async () => {
  const user = signInAs('reader');
  serve({ 'GET /me': { ...user, role: 'editor' } });
  await renderApp('/search');
  expect(await screen.findByRole('tab', { name: 'Editor' })).toBeVisible();
});

test("the system's back swipe is off on the spectrum, and only there", async () => {
  const topScreen = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!.props;
  await renderApp('/search');

  await act(async () => router.push('/topic/1/spectrum'));
  expect(topScreen()).toMatchObject({ gestureEnabled: false, fullScreenSwipeEnabled: false });

  await act(async () => router.replace('/topic/1'));
  expect(topScreen().fullScreenSwipeEnabled).toBeUndefined();
});

test('typed text outlasts an expired sign-in, and is never shown to another editor', async () => {
  signInAs('editor', 'first');
  renderScreen(
    <EditorsOnly>
      <TextInput aria-label="Title" />
    </EditorsOnly>,
  );
  const original = screen.getByLabelText('Title');

  act(() => setSession(null));
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByText('For editors only')).toBeVisible();

  act(() => void signInAs('editor', 'first'));
  expect(screen.getByLabelText('Title') === original).toBe(true);

  act(() => void signInAs('editor', 'second'));
  await waitFor(() => expect(screen.getByLabelText('Title') === original).toBe(false));
});
