import { topicPath } from '@opinion-spectrum/contract';

import { topicIn } from '../support/editor';
import { draftWithColleague } from '../support/reviews';
import { publishNow } from './editor-steps';
import { expect, test } from './fixtures';
import { field, launchAs, openSpectrum } from './steps';

const CASES = [
  { verdict: 'agree', order: [1, 2, 3, 4], claim: /two editors, who agreed$/ },
  { verdict: 'differ', order: [1, 3, 2, 4], claim: /two editors, who differed and settled it$/ },
];

for (const { verdict, order, claim } of CASES) {
  test(`two editors ${verdict}, and readers are told`, async ({ phone, newPhone, newsroom }) => {
    const { colleague, editor, tapsToOrder, topic } = await draftWithColleague(newsroom);
    await launchAs(phone, editor, `/editor/${topic.id}`);
    await phone.button('Ask for a second placement').tap();
    await expect(phone.getByText(/^Waiting for a colleague/)).toBeVisible();

    const second = newPhone();
    await launchAs(second, colleague, '/editor');
    await second.button(`Place blind: ${topic.title}`).tap();
    for (const tap of await tapsToOrder(order)) await second.button(tap).tap();
    await second.button('Place and reveal sources').tap();
    await expect(second.getByText(new RegExp(`^You and the author ${verdict}`))).toBeVisible();
    await expect(second.getByText('Publication 1 · Desk 1')).toBeVisible();

    await phone.launch(`/editor/${topic.id}`);
    if (verdict === 'differ') {
      await phone.button('Compare and settle').tap();
      await phone.button('Keep my order').tap();
    }
    await expect(phone.getByText(/^Readers will be told “/)).toBeVisible();
    await publishNow(phone);
    await expect(phone.getByText('Published.')).toBeVisible();
    await second.launch(topicPath(topic.id));
    await expect(second.getByText(claim)).toBeVisible();
  });
}

test('a changed fact asks for a note, which readers and the history then show', async ({
  phone,
  newsroom,
}) => {
  const { editor, topic } = await topicIn(newsroom, await newsroom.publish());
  await launchAs(phone, editor, `/editor/${topic.id}`);
  await field(phone, 'Fact 2').fill('The vote is in March.');
  await phone.button('Save changes').tap();
  await field(phone, 'Correction note').fill('We gave the wrong month.');
  await phone.button('Save with this note').tap();
  await expect(phone.getByText('All changes saved')).toBeVisible();
  await phone.button('History').tap();
  await expect(phone.getByText('Correction note, Fact 2')).toBeVisible();

  await phone.launch(topicPath(topic.id));
  await expect(phone.getByText('We gave the wrong month.')).toBeVisible();
  await openSpectrum(phone);
  await expect(phone.getByText('We gave the wrong month.')).toBeVisible();
});
