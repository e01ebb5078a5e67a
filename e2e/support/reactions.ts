import { randomUUID } from 'node:crypto';

import { type Choice, CHOICE_LABELS, CHOICES } from '@opinion-spectrum/contract';
import { expect, type Page, type Route } from '@playwright/test';

import { type Person, succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { openAs } from './accounts';
import { expectPosition } from './spectrum';

type Topic = { id: string; opinions: { id: string }[] };

export const REACTION_CALL = '**/opinions/*/reaction';

export const panel = (page: Page) => page.getByRole('group', { name: 'Your reaction' }).first();
export const reactionStatus = (page: Page) => panel(page).getByRole('status');
export const choiceButton = (page: Page, choice: Choice) =>
  panel(page).getByRole('button', { name: CHOICE_LABELS[choice] });

export const expectChosen = (page: Page, choice: Choice) =>
  expect(panel(page).getByRole('button', { pressed: true })).toContainText(CHOICE_LABELS[choice]);

export async function expectUnchosen(page: Page) {
  await expect(reactionStatus(page)).toHaveText('Pick one to see how others reacted.');
  await expect(panel(page).getByRole('button', { pressed: true })).toHaveCount(0);
}

export async function choose(page: Page, choice: Choice) {
  await choiceButton(page, choice).tap();
  await expectChosen(page, choice);
}

/** The five choices show these percentages, in order. */
export const expectShares = (page: Page, shares: number[]) =>
  expect(panel(page).getByRole('button')).toHaveText(
    CHOICES.map((choice, index) => `${CHOICE_LABELS[choice]} ${shares[index]}%`),
  );

/** Reacts through the API to a topic's opinions in order, passing over any null. */
export async function reactTo(reader: Person, topic: Topic, choices: (Choice | null)[]) {
  for (const [index, choice] of choices.entries()) {
    const path = `/opinions/${topic.opinions[index]!.id}/reaction`;
    if (choice) await succeeded(reader.put(path, { choice }));
  }
}

/** A reader without a password, which spares the test its hashing. */
export async function quickReader(newsroom: Newsroom): Promise<Person> {
  const session = await newsroom.services.accounts.openSession(`${randomUUID()}@example.org`);
  return newsroom.withSession(session);
}

/** One new reader for each list of choices. */
export async function crowdReacts(newsroom: Newsroom, topic: Topic, crowd: (Choice | null)[][]) {
  for (const choices of crowd) await reactTo(await quickReader(newsroom), topic, choices);
}

/** What the server holds for this reader, by position. */
export async function savedChoices(reader: Person) {
  const { reactions } = await succeeded(reader.get('/me/reactions'));
  return Object.fromEntries(reactions.map(({ position, choice }) => [position, choice]));
}

/** The choices in the device's queue. */
export const queuedChoices = (page: Page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('.tap.'))
      .map(([, value]) => JSON.parse(value).choice)
      .sort(),
  );

export const spectrumOf = (topic: Topic, position = 1) =>
  `/topic/${topic.id}/spectrum?position=${position}`;

/** Opens a new topic's first opinion for a new reader, after four others have reacted to it. */
export async function openAfterFourOthers(page: Page, newsroom: Newsroom, reader?: Person) {
  const topic = await newsroom.publish();
  const others = ['strong_support', 'strong_support', 'not_full_picture', 'disagree'] as const;
  await crowdReacts(
    newsroom,
    topic,
    others.map((choice) => [choice]),
  );
  reader ??= await quickReader(newsroom);
  await openAs(page, reader, spectrumOf(topic));
  await expectUnchosen(page);
  return { topic, reader };
}

export async function turnTo(page: Page, position: number) {
  const slider = page.getByRole('slider');
  const from = Number(await slider.getAttribute('aria-valuenow'));
  for (let step = 0; step < Math.abs(position - from); step += 1) {
    await slider.press(position > from ? 'ArrowRight' : 'ArrowLeft');
  }
  await expectPosition(page, position);
}

/** Holds back the next call to `url`. `reached` gives its route, for the test to decide on. */
export async function stallNext(page: Page, url: string) {
  let stall: (route: Route) => void;
  const reached = new Promise<Route>((resolve) => (stall = resolve));
  await page.route(url, (route) => stall(route), { times: 1 });
  return { reached };
}
