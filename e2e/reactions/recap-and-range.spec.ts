import type { Choice } from '@opinion-spectrum/contract';

import { expectAccessible } from '../support/accessibility';
import { button, enterPassword, openAs, tab } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  choose,
  crowdReacts,
  expectChosen,
  quickReader,
  reactionStatus,
  reactTo,
  spectrumOf,
} from '../support/reactions';
import { expectPosition } from '../support/spectrum';

const LEFT: Choice[] = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT: Choice[] = ['strong_oppose', 'support_some', 'support_some', 'strong_support'];
const FAR_RIGHT: Choice[] = ['strong_oppose', 'disagree', 'support_some', 'strong_support'];

test('the fourth reaction opens the recap, with the common ground', async ({ page, newsroom }) => {
  const topic = await newsroom.publish();
  await crowdReacts(newsroom, topic, [...Array(4).fill(LEFT), ...Array(4).fill(RIGHT), FAR_RIGHT]);
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, LEFT.slice(0, 3));

  await openAs(page, reader, `/topic/${topic.id}/recap`);
  await expect(page.getByRole('heading', { name: '1 more to go' })).toBeVisible();
  await expect(page.getByText('%')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Keep reading').tap();
  await expectPosition(page, 4);
  await expect(button(page, 'See the recap')).toHaveCount(0);

  await choose(page, 'strong_oppose');
  await expect(button(page, 'See the recap')).toBeInViewport();
  await button(page, 'See the recap').tap();
  const ground = page.getByTestId('common-ground');
  await expect(ground).toContainText('Headline 2');
  await expect(ground).toContainText('100%of 5 readers leaning left');
  await expect(ground).toContainText('80%of 5 readers leaning right');
  await expect(page.getByRole('img', { name: /^Leans left\. You chose/ })).toHaveAccessibleName(
    /Leans left\. You chose Support some of it\. 10 reactions: Strongly support 0%, Support some of it 90%,/,
  );
  await expectAccessible(page);

  await page
    .getByRole('link', { name: 'Leans left. 90% support · 10 reactions. Headline 2' })
    .tap();
  await expectPosition(page, 2);
  await expectChosen(page, 'support_some');
});

test('the recap rules out common ground only when it could judge every opinion', async ({
  page,
  newsroom,
}) => {
  const topic = await newsroom.publish();
  await crowdReacts(newsroom, topic, [
    ...Array(5).fill(['strong_support', 'strong_support', 'disagree', 'disagree']),
    ...Array(4).fill(['strong_oppose', 'strong_support', 'strong_support', 'strong_support']),
  ]);
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, ['support_some', 'support_some', 'strong_oppose', 'strong_support']);
  await page.clock.install();
  await openAs(page, reader, `/topic/${topic.id}/recap`);
  await expect(page.getByText('Too few readers on each side')).toBeVisible();

  // The open recap follows a change on another device, which gives the second opinion its camps.
  await reactTo(reader, topic, RIGHT);
  await page.clock.fastForward('00:31');
  await expect(page.getByTestId('common-ground')).toContainText('Headline 2');
  await expect(page.getByRole('img', { name: /^Left\. You chose Strongly oppose/ })).toBeVisible();
});

test('a guest signs in to an honest recap, which then also opens offline', async ({
  page,
  newsroom,
}) => {
  const topic = await newsroom.publish({ leftLabel: 'Umpires', rightLabel: 'Robots' });
  const reader = await newsroom.reader();
  await reactTo(reader, topic, LEFT);
  await page.goto(`/topic/${topic.id}/recap`);
  await expect(page.getByRole('heading', { name: 'Sign in for the recap' })).toBeVisible();
  await button(page, 'Sign in').tap();
  await expect(page).toHaveURL(/\/sign-in$/);
  await enterPassword(page, reader.user.email);

  await expect(page.getByRole('heading', { name: 'No common ground yet' })).toBeVisible();
  await expect(page.getByText('chart appears at 5, so look again tomorrow')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Leans: Umpires/ })).toHaveAccessibleName(
    'Leans: Umpires. You chose Support some of it. 1 of the 5 reactions needed for a chart.',
  );
  await expect(page.getByText('%')).toHaveCount(0);
  await expectAccessible(page);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('camps');
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("You're offline. Showing saved figures.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No common ground yet' })).toBeVisible();
});

test('Your range shows a guest an example, and a reader their own reading', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  const named = await newsroom.publish({ leftLabel: 'Umpires', rightLabel: 'Robots' });
  const crossed = await newsroom.publish({ title: 'Crossed over' });
  const begun = await newsroom.publish({ title: 'Only begun' });
  await reactTo(reader, named, LEFT);
  await reactTo(reader, crossed, RIGHT);
  await reactTo(reader, begun, ['strong_oppose', 'disagree', null, 'disagree']);

  await page.goto('/');
  await tab(page, 'Your range').tap();
  await expect(page.getByText('An example, with made-up figures.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign in').tap();
  await expect(page).toHaveURL(/\/sign-in$/);
  await enterPassword(page, reader.user.email);

  const headline = page.getByTestId('all-four-sides');
  await expect(headline).toHaveText(/^2debates taken in from all four sidesOut of 3 you/);
  await expect(page.getByRole('img', { name: /^Left\./ })).toHaveAccessibleName(
    "Left. 2 reactions: Strongly support 0%, Support some of it 0%, Doesn't paint the full picture 0%, Disagree 0%, Strongly oppose 100%.",
  );
  await expect(page.getByRole('img', { name: /^Your weeks/ })).toHaveAccessibleName(
    /newest first\. Week of \w+ \d+: 3 debates, 2 from all four sides\./,
  );
  await expect(page.getByRole('link', { name: 'Today: Crossed over' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Leans right: Only begun' }).tap();
  await expect(page).toHaveURL(spectrumOf(begun, 3));
  await choose(page, 'not_full_picture');
  await expect(reactionStatus(page)).toContainText('1 reaction');
  await button(page, 'Back').tap();
  await expect(headline).toHaveText(/^3debates/);
  await expect(page.getByText('None. You reacted to every side')).toBeVisible();
});
