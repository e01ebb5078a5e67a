import { DAY_MS, WORDING } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { withSlot } from '../../api/test/support/topic-helpers';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, enterPassword, tab } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  choiceButton,
  choose,
  crowdReacts,
  expectChosen,
  expectShares,
  expectUnchosen,
  openAfterFourOthers,
  panel,
  queuedChoices,
  quickReader,
  REACTION_CALL,
  reactionStatus,
  reactTo,
  savedChoices,
  spectrumOf,
  stallNext,
  turnTo,
} from '../support/reactions';
import { openSpectrum, topCard } from '../support/spectrum';

const expectWaiting = (page: Page) => expect(panel(page)).toContainText('Waiting to send');

const refusal = (status: number, code: string, headers = {}) => ({
  status,
  headers,
  json: { error: { code, message: 'Not now.' } },
});

/** Keeps reactions in the queue, while everything else works. */
const refuseReactions = (page: Page) =>
  page.route(REACTION_CALL, (route) => route.fulfill(refusal(503, 'unavailable')));

/** Waits for the banner, which moves the choices down. */
async function cutNetwork(...pages: Page[]) {
  await pages[0]!.context().setOffline(true);
  for (const page of pages) await expect(page.getByText(WORDING.offline).last()).toBeVisible();
}

test('check 11: an offline reaction waits, is sent once online, and the tally is right', async ({
  page,
  context,
  newsroom,
}) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await cutNetwork(page);
  await choose(page, 'support_some');
  await expectWaiting(page);
  await expect(panel(page)).not.toContainText(/\d/);
  await expectAccessible(page);
  expect(await savedChoices(reader)).toEqual({});

  await context.setOffline(false);
  await expectShares(page, [40, 20, 20, 20, 0]);
  const tally = await succeeded(reader.get(`/opinions/${topic.opinions[0].id}/tally`));
  expect(tally).toMatchObject({ total: 5, counts: { support_some: 1 } });
  expect(await queuedChoices(page)).toEqual([]);
});

test('a reaction survives a kill in mid-request and a restart with no server', async ({
  page,
  context,
  newsroom,
}) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const { reached } = await stallNext(page, REACTION_CALL);
  await choose(page, 'disagree');
  await reached;
  expect(await queuedChoices(page)).toEqual(['disagree']);
  await expectWaiting(page);
  await newsroom.stop();
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto(spectrumOf(topic));
  await expectChosen(restarted, 'disagree');
  await expectWaiting(restarted);

  await newsroom.restart();
  await expect(reactionStatus(restarted)).toContainText('5 reactions', { timeout: 40_000 });
  expect(await savedChoices(reader)).toEqual({ 1: 'disagree' });
});

test('the last of several taps wins over a stalled request that arrives after it', async ({
  page,
  newsroom,
}) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  const sent: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') sent.push(request.postDataJSON().choice);
  });
  const { reached } = await stallNext(page, REACTION_CALL);
  await choose(page, 'strong_oppose');
  const stalled = await reached;
  await choose(page, 'disagree');
  await choose(page, 'support_some');

  // The stalled request times out by itself.
  await expectShares(page, [40, 20, 20, 20, 0]);
  expect(sent).toEqual(['strong_oppose', 'support_some']);
  const path = `/opinions/${topic.opinions[0].id}/reaction`;
  const late = await succeeded(reader.put(path, stalled.request().postDataJSON()));
  expect(late).toMatchObject({ choice: 'support_some', tally: { total: 5 } });
});

test('a lost answer and a 503 are retried, and the reaction counts once', async ({
  page,
  newsroom,
}) => {
  await openAfterFourOthers(page, newsroom);
  await page.route(REACTION_CALL, (route) => route.fulfill(refusal(503, 'unavailable')), {
    times: 1,
  });
  await page.route(REACTION_CALL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await choose(page, 'disagree');

  await expectShares(page, [40, 0, 20, 40, 0]);
  await expect(reactionStatus(page)).toHaveText('5 reactions, including yours');
});

test('a 429 holds the whole queue until Retry-After has passed', async ({ page, newsroom }) => {
  const { reader } = await openAfterFourOthers(page, newsroom);
  const times: number[] = [];
  await page.route(REACTION_CALL, (route) =>
    times.push(Date.now()) === 1
      ? route.fulfill(refusal(429, 'rate_limited', { 'Retry-After': '3' }))
      : route.continue(),
  );
  await choose(page, 'disagree');
  await expect.poll(() => times).toHaveLength(1);
  await turnTo(page, 2);
  await choose(page, 'support_some');

  await expect.poll(() => savedChoices(reader)).toEqual({ 1: 'disagree', 2: 'support_some' });
  expect(times[1]! - times[0]!).toBeGreaterThan(2900);
});

test("two tabs keep each other's reactions", async ({ page, context, newsroom }) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  const other = await context.newPage();
  await other.goto(spectrumOf(topic, 2));
  await expectUnchosen(other);
  await cutNetwork(page, other);

  await Promise.all([choose(page, 'disagree'), choose(other, 'support_some')]);
  await turnTo(other, 1);
  await expectChosen(other, 'disagree');
  await choose(other, 'strong_oppose');
  await expectChosen(page, 'strong_oppose');
  expect(await queuedChoices(page)).toEqual(['strong_oppose', 'support_some']);

  await other.route(REACTION_CALL, () => {});
  await context.setOffline(false);
  await expect.poll(() => savedChoices(reader)).toEqual({ 1: 'strong_oppose', 2: 'support_some' });
  await expectShares(page, [40, 0, 20, 20, 20]);
  await expectShares(other, [40, 0, 20, 20, 20]);
});

for (const [fault, errorAtTap, errorAtSending] of [
  ['a day ahead', DAY_MS, DAY_MS],
  ['a day behind', -DAY_MS, -DAY_MS],
  ['put forward before sending', 0, DAY_MS],
  ['put back before sending', 0, -DAY_MS],
] as const) {
  test(`the later of two devices wins when one's clock is ${fault}`, async ({ page, newsroom }) => {
    await page.clock.setSystemTime(Date.now() + errorAtTap);
    const { topic, reader } = await openAfterFourOthers(page, newsroom);
    const earlier = { choice: 'disagree', chosenAt: new Date(Date.now() - DAY_MS / 2) };
    await succeeded(reader.put(`/opinions/${topic.opinions[1].id}/reaction`, earlier));

    await refuseReactions(page);
    await choose(page, 'support_some');
    await turnTo(page, 2);
    await choose(page, 'support_some');
    await reactTo(reader, topic, ['strong_oppose']);

    await page.goto('/api/v1/health');
    await page.unrouteAll();
    await page.clock.setSystemTime(Date.now() + errorAtSending);
    await page.goto(spectrumOf(topic));
    await expect.poll(() => queuedChoices(page)).toEqual([]);
    expect(await savedChoices(reader)).toEqual({ 1: 'strong_oppose', 2: 'support_some' });
    await expectChosen(page, 'strong_oppose');
  });
}

test('a 401 leads to Sign-in and back with the queue intact', async ({ page, newsroom }) => {
  const { reader } = await openAfterFourOthers(page, newsroom, await newsroom.reader());
  const { reached } = await stallNext(page, REACTION_CALL);
  await choose(page, 'disagree');
  const request = await reached;
  await succeeded(reader.post('/auth/sign-out'));
  await request.continue();

  await expect(page).toHaveURL(/\/sign-in$/);
  await enterPassword(page, reader.user.email);
  await expectChosen(page, 'disagree');
  await expectShares(page, [40, 0, 20, 40, 0]);
});

test("another account never sends or sees the first one's reactions", async ({
  page,
  newsroom,
}) => {
  const { reader } = await openAfterFourOthers(page, newsroom);
  const second = await newsroom.reader();
  await choose(page, 'disagree');
  await expectShares(page, [40, 0, 20, 40, 0]);
  await turnTo(page, 2);
  await succeeded(reader.post('/auth/sign-out'));
  await panel(page).getByRole('button').first().tap();

  await expect(page).toHaveURL(/\/sign-in$/);
  await enterPassword(page, second.user.email);
  await expectUnchosen(page);
  await turnTo(page, 1);
  await expectUnchosen(page);
  await expect(panel(page)).not.toContainText('%');
  await turnTo(page, 3);
  await choose(page, 'support_some');
  await expect.poll(() => savedChoices(second)).toEqual({ 3: 'support_some' });
  await expect.poll(() => queuedChoices(page)).toEqual(['strong_support']);
});

test('signing out with an unsent reaction warns first, then discards it', async ({
  page,
  newsroom,
}) => {
  await openAfterFourOthers(page, newsroom);
  await refuseReactions(page);
  await choose(page, 'disagree');
  await page.goto('/settings');
  await button(page, 'Sign out').tap();
  await expect(page.getByRole('dialog')).toContainText("hasn't confirmed one reaction yet.");
  await confirmIn(page, 'Sign out?', 'Cancel');
  expect(await queuedChoices(page)).toEqual(['disagree']);

  await button(page, 'Sign out').tap();
  await confirmIn(page, 'Sign out?', 'Sign out anyway');
  expect(await queuedChoices(page)).toEqual([]);
});

test('deleting the account leaves no reaction on the device', async ({ page, newsroom }) => {
  await openAfterFourOthers(page, newsroom);
  await choose(page, 'disagree');
  await expectShares(page, [40, 0, 20, 40, 0]);
  await refuseReactions(page);
  await choose(page, 'support_some');
  await page.goto('/settings');
  await button(page, 'Delete account').tap();
  await confirmIn(page, 'Delete your account?', 'Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/disagree|support_/);
});

test('a gone opinion is dropped, a withdrawn topic waits seven days, and neither blocks another', async ({
  page,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  const [returning, lost] = [await newsroom.publish(), await newsroom.publish()];
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await refuseReactions(page);
  await choose(page, 'strong_oppose');
  for (const [at, position, choice] of [
    [lost, 2, 'disagree'],
    [returning, 3, 'not_full_picture'],
    [topic, 4, 'support_some'],
  ] as const) {
    await page.goto(spectrumOf(at, position));
    await choose(page, choice);
  }
  await page.goto('/api/v1/health');
  await page.unrouteAll();

  Object.assign(topic.opinions[0], { id: null, url: 'https://example.org/another-article' });
  await succeeded(editor.put(`/editor/topics/${topic.id}`, { ...topic, reactions: 'discard' }));
  for (const { id } of [returning, lost]) await editor.post(`/editor/topics/${id}/withdraw`);
  await page.goto('/range');
  await expect(page.getByText(`An article in “${topic.title}” was replaced`)).toBeVisible();
  await expect.poll(() => queuedChoices(page)).toEqual(['disagree', 'not_full_picture']);
  expect(await savedChoices(reader)).toEqual({ 4: 'support_some' });

  await newsroom.advance(6 * DAY_MS);
  await succeeded(editor.post(`/editor/topics/${returning.id}/publish`, {}));
  await page.clock.setSystemTime(newsroom.now());
  await page.reload();
  await expect.poll(() => queuedChoices(page)).toEqual(['disagree']);
  expect(await savedChoices(reader)).toEqual({ 3: 'not_full_picture', 4: 'support_some' });

  await page.goto('/api/v1/health');
  await newsroom.advance(DAY_MS);
  await page.clock.setSystemTime(newsroom.now());
  await page.goto('/range');
  await expect(page.getByText(`“${lost.title}”, which is still withdrawn`)).toBeVisible();
  expect(await queuedChoices(page)).toEqual([]);
});

for (const [when, others, isOffline] of [
  ['waits offline', [], true],
  ['follows a replacement that discarded reactions', [['disagree']], false],
] as const) {
  test(`a tap that ${when} is dropped with a message, and the new article appears`, async ({
    page,
    context,
    newsroom,
  }) => {
    const reader = await quickReader(newsroom);
    const topic = await openSpectrum(page, newsroom, { reader });
    await crowdReacts(newsroom, topic, others);
    await expectUnchosen(page);
    if (isOffline) await cutNetwork(page);

    const edit = withSlot(topic, 0, { url: 'https://example.org/new', headline: 'A new article' });
    if (others.length > 0) edit.reactions = 'discard';
    await succeeded((await newsroom.editor()).put(`/editor/topics/${topic.id}`, edit));
    await choiceButton(page, 'support_some').tap();
    await context.setOffline(false);

    await expect(page.getByText(`An article in “${topic.title}” was replaced`)).toBeVisible();
    await expect(topCard(page)).toContainText('A new article');
    await expectUnchosen(page);
    expect(await savedChoices(reader)).toEqual({});
  });
}

test('taps held by a withdrawal bring one message, and go as soon as the topic is back', async ({
  page,
  context,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await cutNetwork(page);
  await choose(page, 'disagree');
  await turnTo(page, 2);
  await choose(page, 'support_some');
  await succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`));
  await context.setOffline(false);
  const message = page.getByText(`withdrawn “${topic.title}”. Your reaction waits`);
  await expect(message).toBeVisible();

  // By their fifth refusals, both taps would wait twelve seconds or more for another try.
  await page.goto('/api/v1/health');
  let refusals = 0;
  page.on('response', (response) => (refusals += Number(response.status() === 409)));
  await page.goto('/range');
  await expect(
    page.getByText(`2 reactions. The editors have withdrawn “${topic.title}”`),
  ).toBeVisible();
  await expect.poll(() => refusals).toBeGreaterThanOrEqual(4);
  expect(await message.count()).toBe(0);
  await expect.poll(() => refusals).toBeGreaterThanOrEqual(10);

  await succeeded(editor.post(`/editor/topics/${topic.id}/publish`, {}));
  await tab(page, 'Topics').tap();
  await expect
    .poll(() => savedChoices(reader), { timeout: 10_000 })
    .toEqual({ 1: 'disagree', 2: 'support_some' });
});
