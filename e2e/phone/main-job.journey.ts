import { newAddress } from '../../api/test/support/account-helpers';
import { succeeded } from '../../api/test/support/client';
import { readRealData, REAL_DATA_DIR } from '../../api/test/support/drafts';
import { publishDaily } from '../support/carousel';
import { crowdReacts } from '../support/reactions';
import { publishNow, typeDraft } from './editor-steps';
import { expect, test } from './fixtures';
import {
  applyFilter,
  choiceButton,
  enterCode,
  expectPosition,
  expectShares,
  expectTopic,
  heading,
  launchAs,
  openSpectrum,
  swipeLeft,
  swipeRight,
  tab,
} from './steps';

test.skip(!REAL_DATA_DIR, 'Set REAL_DATA_DIR to a folder of real news text.');

/** Enough to cross from one page of the archive to the next. */
const TOPICS_TO_TURN = 25;

test('a guest pages, filters, swipes the spectrum, reacts, signs in by code and sees the breakdown', async ({
  phone,
  newsroom,
}) => {
  const drafts = readRealData('topics.json');
  const topics = await publishDaily(newsroom, drafts.length, (number) => drafts[number - 1]);
  const [first, second] = topics.filter(({ category }) => category === 'International');
  await crowdReacts(newsroom, second, Array(4).fill([null, null, null, 'disagree']));

  await phone.launch();
  for (const { title } of topics.slice(0, TOPICS_TO_TURN)) {
    await expectTopic(phone, title);
    await swipeLeft(phone);
  }
  await applyFilter(phone, 'International');
  await expectTopic(phone, first.title);
  await swipeLeft(phone);
  await expectTopic(phone, second.title);

  await openSpectrum(phone);
  for (const { position, headline } of second.opinions.toSorted(
    (a, b) => a.position - b.position,
  )) {
    if (position > 1) await swipeRight(phone);
    await expect(heading(phone, headline)).toBeInViewport();
  }
  await choiceButton(phone, 'not_full_picture').tap();
  await enterCode(phone, newsroom, newAddress());

  await expectPosition(phone, 4);
  await expectShares(phone, [0, 0, 20, 80, 0]);
});

test('an editor writes a topic, places it on the blind board and publishes it', async ({
  phone,
  newsroom,
}) => {
  const [draft] = readRealData('topics.json');
  await launchAs(phone, await newsroom.editor());
  await tab(phone, 'Editor').tap();
  await phone.button('New topic').tap();
  await typeDraft(phone, draft);

  await phone.button('Open the blind board').tap();
  await phone.getByTestId('letter-A').drag({ dx: 290 });
  await phone.button('Move Argument C left').tap();
  for (const { publication } of draft.opinions)
    await expect(phone.getByText(publication)).toHaveCount(0);
  await phone.button('Place and reveal sources').tap();
  const leftToRight: string[] = [];
  for (const letter of 'CBDA') {
    leftToRight.push(
      await phone
        .getByRole('group', { name: `Argument ${letter}` })
        .getByText(/^https:/)
        .textContent(),
    );
  }
  await phone.button('Done').tap();
  await publishNow(phone);

  const { topics } = await succeeded(newsroom.guest.get('/topics'));
  expect(topics[0].opinions).toMatchObject(
    leftToRight.map((url, at) => ({ url, position: at + 1 })),
  );
  await phone.launch();
  await expectTopic(phone, draft.title);
});
