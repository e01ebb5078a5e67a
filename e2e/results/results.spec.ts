import { codeIn, newAddress, otherCode } from '../../api/test/support/account-helpers';
import { PASSWORD, succeeded } from '../../api/test/support/client';
import { crowdNetwork } from '../../api/test/support/shared-network';
import { expectAccessible } from '../support/accessibility';
import { button, enterPassword, field, openAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { choiceButton, queuedChoices, reactionStatus, spectrumOf } from '../support/reactions';
import { debatedTopic, eleventhReader, NEARER_SCRAP } from '../support/results';

async function openFlags(page) {
  await button(page, 'More').tap();
  await button(page, 'Flag this opinion').tap();
}

test("a flag outlasts a lost answer, and shows in the editor's list and Results", async ({
  page,
  newsroom,
}) => {
  const topic = await debatedTopic(newsroom);
  await page.goto(spectrumOf(topic, 2));
  await openFlags(page);
  await button(page, 'Sign in').tap();
  await enterPassword(page, (await newsroom.reader()).user.email);
  await openFlags(page);
  await page.getByRole('radio', { name: NEARER_SCRAP }).tap();
  await page.route('**/flag', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send flag').tap();
  await expect(page.getByText('It may not have arrived.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send flag').tap();
  await expect(page.getByText('The editors have your flag')).toBeVisible();

  await openAs(page, await newsroom.editor(), '/editor');
  await button(page, `Results · 41 reactions, new flags: ${topic.title}`).tap();
  const second = page.getByRole('group', { name: topic.opinions[1].headline });
  await expect(second).toContainText(`${NEARER_SCRAP}: 2`);
  await expect(
    second.getByRole('img', { name: /10 reactions: Strongly support 50%/ }),
  ).toBeVisible();
  for (const name of ['11 reacted to one or more', '10 to all four', '0 sent'])
    await expect(page.getByRole('img', { name })).toBeVisible();
  await expect(page.getByText('100% of 41 reactions came from accounts under')).toBeVisible();
  await expect(page.getByTestId('common-ground')).toContainText(topic.opinions[2].headline);
  await expectAccessible(page);
  await button(page, 'Back').tap();
  await expect(button(page, `Results · 41 reactions: ${topic.title}`)).toBeVisible();
});

test("the eleventh account's tap waits for a code, through a reload, and is then counted", async ({
  page,
  newsroom,
}) => {
  await crowdNetwork(newsroom, '127.0.0.1');
  const email = newAddress();
  await page.goto(spectrumOf(await newsroom.publish()));
  await choiceButton(page, 'disagree').tap();
  await page.getByRole('button', { name: /Create (an )?account/ }).tap();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').tap();

  await expect(page.getByText(`on its way to ${email}`)).toBeVisible();
  const code = codeIn(await newsroom.mailbox.next(email));
  await expectAccessible(page);
  await button(page, 'Close').tap();
  await expect(reactionStatus(page)).toContainText('Counts once you confirm your email.');
  await button(page, 'Enter code').tap();
  await field(page, 'Code').fill(otherCode(code));
  await field(page, 'Code').press('ArrowRight');
  await button(page, 'Confirm and send').tap();
  await expect(page.getByText('This code is not right.')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('counts once you confirm your email')).toBeVisible();
  await button(page, 'Open').tap();
  await field(page, 'Code').fill(code);
  await button(page, 'Confirm and send').tap();
  await expect(reactionStatus(page)).toContainText('1 reaction, yours');
  expect(await queuedChoices(page)).toEqual([]);
});

test("the eleventh account's flag is sent once the code is entered", async ({ page, newsroom }) => {
  const topic = await newsroom.publish();
  const reader = await eleventhReader(newsroom);
  await openAs(page, reader, spectrumOf(topic));
  await openFlags(page);
  await expect(page.getByRole('radio')).toHaveText([
    'Unfair summary',
    'Belongs further right',
    'Wrong fact',
    'Dead link',
  ]);
  await page.getByRole('radio', { name: 'Dead link' }).tap();
  await button(page, 'Send flag').tap();
  await field(page, 'Code').fill(codeIn(await newsroom.mailbox.next(reader.user.email)));
  await button(page, 'Confirm and send').tap();
  await button(page, 'Done').tap();

  const results = await succeeded(
    (await newsroom.editor()).get(`/editor/topics/${topic.id}/results`),
  );
  expect(results.opinions[0].flags.dead_link).toBe(1);
});
