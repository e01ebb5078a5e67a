import { MINUTE_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { validDraft } from '../../api/test/support/drafts';
import { daysAgo } from '../support/carousel';
import { choosePosition, openDraft, publishNow, saveDraft, slot, typeDraft } from './editor-steps';
import { expect, test } from './fixtures';
import { enterCode, expectTopic, field, heading, launchAs, refusal, tab } from './steps';

test('acceptance 2: a published topic comes first in the carousel', async ({
  phone,
  newPhone,
  newsroom,
}) => {
  await newsroom.publish({ publishAt: daysAgo(1) });
  const draft = validDraft();
  await launchAs(phone, await newsroom.editor());
  await tab(phone, 'Editor').tap();
  await phone.button('New topic').tap();
  await typeDraft(phone, draft);
  for (const { position } of draft.opinions) await choosePosition(phone, position, position);
  await publishNow(phone);

  const readersPhone = newPhone();
  await readersPhone.launch();
  await expectTopic(readersPhone, draft.title);
});

test('acceptance 3: two opinions at position 2 block publishing, with an error on the slot', async ({
  phone,
  newsroom,
}) => {
  const { stored, topic } = await openDraft(phone, newsroom);
  await field(phone, 'Opinion 4 link').fill(`${topic.opinions[0].url}/?fbclid=x&smid=y`);
  await choosePosition(phone, 3, 2);
  await phone.button('Publish').tap();
  await expect(
    slot(phone, 3).getByText('Position 2 is already used by opinion 2.'),
  ).toBeInViewport();
  await expect(slot(phone, 4).getByText('This is the same link as opinion 1.')).toBeVisible();
  expect(await stored()).toMatchObject({ state: 'draft' });
});

test('acceptance 10: a topic scheduled two minutes ahead is there after three', async ({
  phone,
  newPhone,
  newsroom,
}) => {
  const { topic, stored } = await openDraft(phone, newsroom);
  const publishAt = new Date(newsroom.now().getTime() + 2 * MINUTE_MS);
  publishAt.setSeconds(0, 0);
  await phone.getByLabel('Category').selectOption('Science + Health');
  await phone.button('Choose a date and time').tap();
  await phone.pickDate(publishAt);
  await phone.button('Schedule').tap();
  expect(await stored()).toMatchObject({
    state: 'scheduled',
    category: 'ScienceHealth',
    publishAt: publishAt.toISOString(),
  });

  const readersPhone = newPhone();
  await readersPhone.launch();
  await expect(heading(readersPhone, 'No topics yet')).toBeVisible();
  await newsroom.advance(3 * MINUTE_MS);
  await readersPhone.wait(3 * MINUTE_MS);
  await expectTopic(readersPhone, topic.title);
});

test("the server's refusal shows at its field until the field changes", async ({
  phone,
  newsroom,
}) => {
  await openDraft(phone, newsroom);
  const fields = { 'opinions.2.headline': 'Not this headline.', facts: 'Too many facts.' };
  phone.network.route(/PUT .*topics/, refusal(422, { fields }));
  await field(phone, 'Title').fill('A new title');
  await phone.button('Save draft').tap();
  await expect(phone.getByText(/^Not saved.*Too many facts/)).toBeInViewport();
  await expect(slot(phone, 3).getByText('Not this headline.')).toBeInViewport();

  await field(phone, 'Opinion 3 headline').fill('Another');
  await expect(phone.getByText('Not this headline.')).toHaveCount(0);
});

test('the spare opinions and bullets of a draft from the API show until they are removed', async ({
  phone,
  newsroom,
}) => {
  const { opinions } = validDraft();
  const [first, ...others] = opinions;
  const spares = [
    { ...first, headline: 'A spare' },
    { ...first, bullets: first!.bullets.toSpliced(1, 0, 'Spare') },
  ];
  const { stored } = await openDraft(phone, newsroom, { opinions: [...spares, ...others] });
  for (const spare of ['opinion 1', 'bullet 2']) {
    await phone.button(`Remove ${spare}`).tap();
    await phone.button('Remove').tap();
  }
  await saveDraft(phone);
  expect(await stored()).toMatchObject({ opinions });
});

test('work typed offline outlasts a restart, and a full disk is admitted', async ({
  phone,
  newsroom,
}) => {
  await launchAs(phone, await newsroom.editor(), '/editor');
  await phone.setOnline(false);
  await phone.button('New topic').tap();
  await field(phone, 'Title').fill('Half a thought');
  await expect(phone.getByText('kept on this device')).toBeVisible();
  await expect(phone.button('Open the blind board')).toBeDisabled();

  await phone.launch('/editor');
  await phone.button('Edit Half a thought').tap();
  phone.device.isStorageFull = true;
  await field(phone, 'Title').fill('At risk');
  await expect(phone.getByText("this device's storage is full")).toBeVisible();
});

test('typed text outlasts an ended sign-in', async ({ phone, newsroom }) => {
  const { editor } = await openDraft(phone, newsroom);
  await field(phone, 'Title').fill('Typed before the end');
  await succeeded(editor.post('/auth/sign-out'));
  await phone.button('Save draft').tap();

  await enterCode(phone, newsroom, editor.user.email);
  await expect(field(phone, 'Title')).toHaveValue('Typed before the end');
  await saveDraft(phone);
});

test('the blind board deals afresh each time, and changes nothing when left', async ({
  phone,
  newsroom,
}) => {
  await openDraft(phone, newsroom);
  const deals = new Set<string>();
  for (let opening = 0; opening < 10 && deals.size < 2; opening += 1) {
    await phone.button('Open the blind board').tap();
    await expect(heading(phone, 'Argument A')).toBeVisible();
    deals.add(phone.app.tree.window.text);
    await phone.button(/^Move Argument A right/).tap();
    await phone.button('Back').tap();
  }
  expect(deals.size).toBe(2);
  expect([...deals].join()).not.toMatch(/Headline|Publication|Desk|example\.org/);
  await expect(phone.getByText('All changes saved')).toBeVisible();
});
