import { DAY_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import {
  addRentStory,
  EXCERPT,
  MOST_SCREENS,
  MOST_TAPS,
  RENT_STORY,
  TYPED_TEXTS,
} from '../support/stories';
import { expect, test } from './fixtures';
import { field, launchAs } from './steps';

test.use({ settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

/** In the system's own pickers: two for the category, and two to confirm the date and the time. */
const PICKER_TAPS = 4;

test("a feed's story becomes a scheduled topic in at most 20 taps", async ({ phone, newsroom }) => {
  const editor = await addRentStory(newsroom);
  await launchAs(phone, editor, '/editor');
  let taps = PICKER_TAPS;
  const tapAt = phone.tapAt.bind(phone);
  phone.tapAt = (point) => {
    taps += 1;
    return tapAt(point);
  };

  await phone.button('Today in your feeds').tap();
  for (const { headline, publication } of RENT_STORY)
    await phone.getByLabel(`${headline}, ${publication}`).tap();
  await expect(phone).toBeUsable();
  await phone.button('Start a draft').tap();

  await phone.getByLabel('Category').selectOption('Politics');
  await field(phone, 'Title').tap();
  for (const text of ['Should the city cap rents?', ...TYPED_TEXTS]) {
    const focused = field(phone, phone.app.tree.focused!.label!);
    await expect(focused).toBeInViewport();
    if (text.startsWith('Point A')) await expect(phone.getByText(EXCERPT)).toBeInViewport();
    await focused.send('topChange', () => ({ text, eventCount: 1 }));
    await focused.submit();
  }
  await phone.button('Open the blind board').tap();
  for (const move of ['A right', 'A right', 'D left'])
    await phone.button(`Move Argument ${move}`).tap();
  await phone.button('Place and reveal sources').tap();
  await phone.button('Done').tap();
  await phone.button('Choose a date and time').tap();
  await phone.pickDate(new Date(newsroom.now().getTime() + DAY_MS));
  await phone.button('Schedule').tap();

  await expect(phone.button(/: Should the city cap rents/)).toBeVisible();
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
  const { topics } = await succeeded(editor.get('/editor/topics'));
  expect(topics).toMatchObject([{ state: 'scheduled', opinions: RENT_STORY }]);

  await phone
    .button(/^Start a topic for/)
    .nth(-1)
    .tap();
  const scroller = (await field(phone, 'Title').view()).path.find((view) => view.scrollAxis)!;
  const screens = scroller.children.at(-1)!.frame.height / scroller.frame.height;
  expect(screens).toBeGreaterThan(1);
  expect(screens).toBeLessThanOrEqual(MOST_SCREENS);
});
