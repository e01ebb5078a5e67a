import { act, fireEvent, screen } from '@testing-library/react-native';

import { currentAddress, NO_ANSWER, refusal, renderScreen, serve } from '@/test/render';

import { SearchScreen } from './search-screen';

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Search topics'), text);

const found = (title: string) => ({
  results: [{ id: title, title, category: 'ScienceHealth', publishAt: '2020-03-04T12:00:00Z' }],
  nextCursor: null,
});

test('a result shows its title, date and category, and opens its topic', async () => {
  serve({ 'GET /topics/search': found('Vaccines') });
  renderScreen(<SearchScreen />);
  type('vacc');
  fireEvent.press(
    await screen.findByRole('link', { name: 'Vaccines, Science + Health, Mar 4, 2020' }),
  );
  expect(currentAddress()).toContain('/topic/Vaccines');
});

test('a late answer never replaces a newer one', async () => {
  let answerLate;
  const asked = new Promise<void>((resolve) =>
    serve({
      'GET /topics/search': ({ params }) => {
        if (params.q === 'newer') return found('Newer');
        resolve();
        return new Promise((answer) => (answerLate = answer));
      },
    }),
  );
  renderScreen(<SearchScreen />);
  type('older');
  await screen.findByLabelText('Searching');
  await asked;
  type('newer');
  await screen.findByText('Newer');

  await act(async () => answerLate(found('Older')));
  expect(screen.queryByText('Older')).toBeNull();
  expect(screen.getByText('Newer')).toBeVisible();
});

test.each([
  ['No matching topics', { results: [], nextCursor: null }],
  ['Search needs a connection', NO_ANSWER],
  ['The search failed', refusal(500)],
])('it says "%s"', async (words, answer) => {
  serve({ 'GET /topics/search': answer });
  renderScreen(<SearchScreen />);
  type('anything');
  expect(await screen.findByText(words)).toBeVisible();
});
