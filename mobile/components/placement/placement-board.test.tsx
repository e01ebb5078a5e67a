import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen } from '@/test/render';
import { dragBy } from '@/test/swipe';

import { PlacementBoard } from './placement-board';

const slots = [0, 1, 2, 3].map((slot) => ({
  bullets: [`Point of slot ${slot}`, `Secret Post ${slot} agrees`, ''],
  headline: `Secret headline ${slot}`,
  publication: `Secret Post ${slot}`,
  byline: `Secret desk ${slot}`,
  url: `https://secret.example/${slot}`,
}));

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function slotOf(letter: string) {
  const point = within(screen.getByLabelText(`Argument ${letter}`)).getByText(/^Point of slot/);
  return Number(point.props.children.at(-1));
}

it('hides every source until the order is handed back', async () => {
  const onPlace = jest.fn();
  renderScreen(<PlacementBoard slots={slots} ends={{}} onPlace={onPlace} />);
  press('Open the blind board');
  expect(screen.queryByText(/secret/i, { includeHiddenElements: true })).toBeNull();

  await dragBy(2000, 'letter-A');
  press('Move Argument C left');
  press('Move Argument C left');
  expect(onPlace).not.toHaveBeenCalled();
  press('Place and reveal sources');

  const [positions] = onPlace.mock.calls[0];
  expect(['C', 'B', 'D', 'A'].map((letter) => positions[slotOf(letter)])).toEqual([1, 2, 3, 4]);
  expect(screen.getByText('Secret Post 2 · Secret desk 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
});

it('deals the arguments afresh each time, and changes nothing when left', () => {
  const onPlace = jest.fn();
  renderScreen(<PlacementBoard slots={slots} ends={{}} onPlace={onPlace} />);
  const deals = new Set();
  for (let opening = 0; opening < 8; opening += 1) {
    press('Open the blind board');
    deals.add(['A', 'B', 'C', 'D'].map(slotOf).join());
    press('Back');
  }
  expect(deals.size).toBeGreaterThan(1);
  expect(onPlace).not.toHaveBeenCalled();
});

it('waits until all four arguments are written', () => {
  const unfinished = [...slots.slice(1), { ...slots[0], bullets: [' ', '', ''] }];
  renderScreen(<PlacementBoard slots={unfinished} ends={{}} onPlace={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Open the blind board' })).toBeDisabled();
});
