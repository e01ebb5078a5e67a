import { spectrumPath, topicPath } from '@opinion-spectrum/contract';

import { SECOND_EDITOR_EMAIL, succeeded } from '../../api/test/support/client';
import { withSlot } from '../../api/test/support/topic-helpers';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field, openAs } from '../support/accounts';
import { expectSaved, publishNow, row, topicIn } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { draftWithColleague } from '../support/reviews';

test('two editors agree, though an answer is lost, and readers are told', async ({
  page,
  newsroom,
}) => {
  const { colleague, open, tapsToOrder, topic } = await draftWithColleague(newsroom);
  await open(page);
  await button(page, 'Ask for a second placement').click();
  await expect(page.getByText('Waiting for a colleague')).toBeVisible();

  const [link] = /http\S+/.exec((await newsroom.mailbox.next(SECOND_EDITOR_EMAIL)).text!)!;
  await openAs(page, colleague, new URL(link).pathname);
  await expect(page.getByRole('listitem')).toHaveCount(12);
  expect(await page.content()).not.toMatch(/(Headline|Publication|Desk) \d/);
  await expectAccessible(page);
  for (const tap of await tapsToOrder([1, 2, 3, 4])) await button(page, tap).tap();
  await page.route('**/placement', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Place and reveal sources').tap();
  await expect(page.getByText("hasn't said whether it has your order")).toBeVisible();
  await button(page, 'Place and reveal sources').tap();
  await expect(page.getByText('You and the author agree.')).toBeVisible();

  await open(page);
  await publishNow(page);
  await expect(row(page, topic.title)).toContainText('Placed by two');
  await page.goto(topicPath(topic.id));
  await expect(
    page.locator('#root').getByText('Placed blind by two editors, who agreed'),
  ).toBeVisible();
});

test('two editors differ, and the author sees both orders before publishing', async ({
  page,
  newsroom,
}) => {
  const { colleague, editor, open, path, stored, tapsToOrder, topic } =
    await draftWithColleague(newsroom);
  await succeeded(editor.post(`${path}/review`));
  await openAs(page, colleague, '/editor');
  await button(page, `Place blind: ${topic.title}`).waitFor();
  await button(page, `Place blind: ${topic.title}`).tap();
  await expect(page.getByRole('listitem')).toHaveCount(12);
  const bullets = topic.opinions[0].bullets.with(1, 'A new point.');
  await succeeded(editor.put(path, withSlot(topic, 0, { bullets })));
  await button(page, 'Place and reveal sources').tap();
  await expect(page.getByText('Read and place them again.')).toBeVisible();
  await expect(page.getByText('A new point.')).toBeVisible();

  for (const tap of await tapsToOrder([2, 1, 3, 4])) await button(page, tap).tap();
  await button(page, 'Place and reveal sources').tap();
  const first = page.getByRole('group', { name: 'Headline 1' });
  await expect(first).toContainText('Publication 1 · Desk 1The authorLeftYouLeans left');
  await expectAccessible(page);

  await open(page);
  await publishNow(page);
  await expect(first).toContainText('YouLeftSecond editorLeans left');
  await page.waitForTimeout(500);
  await confirmIn(page, 'Settle the placement', 'Use their order');
  await expect(row(page, topic.title)).toContainText('Published');
  expect((await stored()).opinions.map(({ position }) => position)).toEqual([2, 1, 3, 4]);
  await page.goto(topicPath(topic.id));
  await expect(page.locator('#root').getByText('who differed and settled it')).toBeVisible();
});

test('a colleague who opens the form meets the board, and may edit instead', async ({
  page,
  newsroom,
}) => {
  const { colleague, editor, path, topic } = await draftWithColleague(newsroom);
  await succeeded(editor.post(`${path}/review`));
  await openAs(page, colleague, `/editor/${topic.id}`);
  await button(page, 'Edit instead').tap();
  await confirmIn(page, 'Edit this topic instead?', 'Show the topic');
  await expect(field(page, 'Title')).toHaveValue(topic.title);
  expect(await succeeded(colleague.get('/editor/reviews'))).toEqual({ reviews: [] });
});

test('corrections add up wherever readers look, and editors see who made them', async ({
  page,
  newsroom,
}) => {
  const { open, topic } = await topicIn(newsroom, await newsroom.publish());
  await open(page);
  await field(page, 'Fact 2').fill('The vote is in March.');
  await button(page, 'Save changes').tap();
  await expect(page.getByText('You changed: Fact 2.')).toBeVisible();
  await button(page, 'Save with this note').tap();
  await expect(page.getByText('Say what was wrong.')).toBeVisible();
  await field(page, 'Correction note').fill('We gave the wrong month.');
  await page.waitForTimeout(500);
  await confirmIn(page, 'Tell readers what changed', 'Close');
  await button(page, 'Save changes').tap();
  await expect(field(page, 'Correction note')).toHaveValue('We gave the wrong month.');
  await button(page, 'Save with this note').tap();
  await expectSaved(page);

  await button(page, 'Add a correction').tap();
  await field(page, 'Correction note').fill('And the wrong year.');
  await button(page, 'Save with this note').tap();
  await expectSaved(page);
  await button(page, 'History').tap();
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(
    /Correction noteeditor@example.org · .*Correction note, Fact 2editor@example.org · .*Published/,
  );
  await page.waitForTimeout(500);

  const notes = [
    /^Correction, \w{3} \d+We gave the wrong month/,
    /^Correction, \w{3} \d+And the wrong year/,
  ];
  await page.goto(topicPath(topic.id));
  await expect(page.locator('#root').getByRole('note')).toHaveText(notes);
  await page.goto(spectrumPath(topic.id, 1));
  await expect(page.locator('#root').getByRole('note')).toHaveText(notes);
  await page.getByRole('button', { name: /Quick Facts/ }).tap();
  await expect(page.getByRole('dialog').getByRole('note')).toHaveText(notes);
});
