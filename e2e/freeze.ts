// Saves what this release stores on a server and a device, for later releases' tests to open:
// `npm run build && npx tsx e2e/freeze.ts`.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Choice, DAY_MS, HOUR_MS, WORDING } from '@opinion-spectrum/contract';
import { chromium, expect, type Page } from '@playwright/test';

import { backup } from '../api/src/commands/backup';
import { DATA_VERSION } from '../api/src/storage/database/migrations';
import { codeIn, provenReader, subscriber } from '../api/test/support/account-helpers';
import { PASSWORD, SECOND_EDITOR_EMAIL, succeeded } from '../api/test/support/client';
import { validDraft } from '../api/test/support/drafts';
import { openFeedSite, rss } from '../api/test/support/feed-site';
import { FROZEN_DIR, FROZEN_FILES } from '../api/test/support/frozen';
import { type Newsroom, openNewsroom } from '../api/test/support/newsroom';
import { uploadedPicture } from '../api/test/support/pictures';
import { placeAs } from '../api/test/support/reviews';
import { version } from '../package.json';
import { button, field, openAs, tab } from './support/accounts';
import { LAUNCH_OPTIONS, PHONE } from './support/browser';
import { applyFilter, storageKey } from './support/carousel';
import { appIsReady, openApp } from './support/open-app';
import {
  choose,
  crowdReacts,
  expectChosen,
  reactTo,
  spectrumOf,
  turnTo,
} from './support/reactions';
import { eleventhReader } from './support/results';
import { flipArgumentFirst } from './support/spectrum';

const LEFT: Choice[] = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT: Choice[] = ['strong_oppose', 'support_some', 'strong_support', 'strong_support'];
const PUBLICATION = {
  name: 'The Sample Café',
  contactEmail: 'letters@example.org',
  postalAddress: '1 Sample Street\nSampletown',
  about: 'Who we are.',
  privacy: 'What we keep.',
  terms: 'What we ask.',
};

async function writeTopics(newsroom: Newsroom, colleague) {
  const editor = await newsroom.editor();
  const change = (topic, step: string, body?: object) =>
    succeeded(editor.post(`/editor/topics/${topic.id}/${step}`, body));
  const draft = (changes: object) => succeeded(editor.post('/editor/topics', changes));

  const archived = await newsroom.publish({ publishAt: new Date(Date.now() - 40 * DAY_MS) });
  const withdrawn = await change(await newsroom.publish(), 'withdraw');
  const id = randomUUID();
  const written = validDraft({
    id,
    picture: await uploadedPicture(newsroom, id),
    title: 'Café terraces, “late hours” and 🗳️',
    category: 'Sports',
    leftLabel: 'Close early',
    rightLabel: 'Stay open',
  });
  await change(await draft(written), 'review');
  await placeAs(colleague, id, [2, 1, 3, 4]);
  let debated = await change(written, 'publish');
  for (const correction of ['The vote is in May.', 'It is on the 4th.']) {
    debated = await succeeded(editor.put(`/editor/topics/${id}`, { ...debated, correction }));
  }
  const unplaced = await change(await draft(validDraft()), 'review');
  const publishAt = new Date(Date.now() + 12 * HOUR_MS);
  const scheduled = await change(await draft(validDraft()), 'schedule', { publishAt });
  return {
    archived,
    withdrawn,
    debated,
    scheduled,
    unplaced,
    unfinished: await draft({ title: 'An idea' }),
  };
}

/** Codes that are mailed and not yet used, one of them after a wrong try. */
async function mailCodes({ guest, mailbox }: Newsroom, unproven) {
  await succeeded(unproven.post('/me/confirm-email', {}));
  const address = { code: codeIn(await mailbox.next(unproven.user.email)) };
  const email = 'late@example.org';
  await succeeded(guest.post('/auth/email-link', { email }));
  const code = codeIn(await mailbox.next(email));
  await guest.post('/auth/email-link/verify', {
    email,
    code: code === '000000' ? '111111' : '000000',
  });
  return { address, signIn: { email, code } };
}

async function fillServer(newsroom: Newsroom) {
  const editor = await newsroom.editor();
  await succeeded(editor.put('/settings', { notifyDaily: true }));
  await succeeded(editor.put('/me/password', { password: PASSWORD }));
  await succeeded(editor.put('/editor/publication', PUBLICATION));
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  const topics = await writeTopics(newsroom, colleague);

  const reader = await newsroom.reader('reader@example.org');
  await succeeded(reader.put('/settings', { categoriesFilter: ['Culture'] }));
  await reactTo(reader, topics.debated, LEFT);
  await reactTo(editor, topics.debated, [LEFT[0], null, null, null]);
  const others = [...Array(4).fill(LEFT), ...Array(4).fill(RIGHT), RIGHT.with(0, null)];
  await crowdReacts(newsroom, topics.debated, others);
  await succeeded((await provenReader(newsroom)).delete('/me'));

  const topicCall = `/editor/topics/${topics.debated.id}`;
  const flag = { reason: 'further_right' };
  await succeeded(reader.put(`/opinions/${topics.debated.opinions[1].id}/flag`, flag));
  const { lastFlaggedAt: upTo } = await succeeded(editor.get(`${topicCall}/results`));
  await succeeded(editor.put(`${topicCall}/flags-seen`, { upTo }));

  const site = await openFeedSite();
  const url = site.serve('/feed', rss([{ title: 'Terraces divide the town', by: 'City Desk' }]));
  await succeeded(editor.post('/editor/sources', { url })).finally(site.close);

  const unproven = await eleventhReader(newsroom);
  const codes = await mailCodes(newsroom, unproven);
  const people = { editor, colleague, reader, unproven, subscribed: await subscriber(newsroom) };
  // Leaves an encrypted code in the outbox.
  await newsroom.runJobs();
  await newsroom.stopJobs();
  const undecided = await provenReader(newsroom);
  await succeeded(undecided.put('/settings', { newsletter: true }));
  return { topics, codes, people: { ...people, undecided } };
}

/** An editor who has set every preference, typed without saving, and reacted without a network. */
async function fillDevice(page: Page, editor, topic) {
  await page.context().grantPermissions(['notifications']);
  await openApp(page);
  await button(page, WORDING.hideIntroduction).tap();
  await openAs(page, editor, '/');
  await appIsReady(page);
  await page.waitForFunction((key) => key in localStorage, storageKey('notice-cursor'));
  await button(page, 'Save topic').tap();
  await applyFilter(page, 'Sports');
  await tab(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await tab(page, 'Editor').tap();
  await button(page, 'New topic').tap();
  await field(page, 'Title').fill('Half a thought');
  await page.goto('/editor/publication');
  await field(page, 'Name').fill('Half a name');

  await page.goto(spectrumOf(topic));
  await expectChosen(page, LEFT[0]);
  await flipArgumentFirst(page);
  await turnTo(page, 2);
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await choose(page, 'not_full_picture');
  await page.waitForTimeout(1000);
  return page.evaluate(() => ({ ...localStorage }));
}

/** What the editor's browser cannot save: a finished reader's closed offers, and a phone's reminder. */
async function otherDeviceValues(page: Page, reader, topic) {
  await openAs(page, reader, `/topic/${topic.id}/recap`);
  await button(page, 'Close these offers').tap();
  const shownOnce = storageKey('shown-once');
  return {
    [shownOnce]: await page.evaluate((key) => localStorage.getItem(key), shownOnce),
    [storageKey('reminder-time')]: JSON.stringify({ state: { hour: 18, minute: 30 }, version: 0 }),
  };
}

async function readAnswers(people, topics: Record<string, any>) {
  const { id, opinions } = topics.debated;
  const paths = {
    reader: [
      '/publication',
      '/topics',
      '/archive',
      '/topics/search?q=cafe',
      `/topics/${id}/recap`,
      '/me/reactions',
      '/me/range',
    ],
    editor: [
      ...Object.values(topics).map((topic) => `/editor/topics/${topic.id}`),
      ...['/editor/sources', '/editor/suggestions?q=terraces', `/opinions/${opinions[0].id}/tally`],
      ...['history', 'review', 'results'].map((part) => `/editor/topics/${id}/${part}`),
      ...['/editor/topics', '/me/notices'],
    ],
    colleague: ['/editor/reviews'],
    subscribed: [],
  };
  const answers = [];
  for (const [who, own] of Object.entries(paths)) {
    for (const path of ['/me', '/settings', ...own]) {
      answers.push({ who, path, body: await succeeded(people[who].get(path)) });
    }
  }
  return answers;
}

// Fails if this version has been frozen before: a copy is never replaced.
const folder = join(FROZEN_DIR, version);
mkdirSync(folder);
const file = (name: keyof typeof FROZEN_FILES) => join(folder, FROZEN_FILES[name]);

const newsroom = await openNewsroom({ FEED_PRIVATE_HOSTS: '127.0.0.1' });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const { topics, codes, people } = await fillServer(newsroom);
  const newPage = () => browser.newPage({ ...PHONE, baseURL: newsroom.url });
  const device = {
    ...(await fillDevice(await newPage(), people.editor, topics.debated)),
    ...(await otherDeviceValues(await newPage(), people.reader, topics.debated)),
  };
  const answers = await readAnswers(people, topics);
  await newsroom.stop();

  const sessions = Object.fromEntries(
    Object.entries(people).map(([who, { token, user }]) => [who, { token, user }]),
  );
  const record = {
    frozenAt: new Date(),
    dataVersion: DATA_VERSION,
    sessions,
    topics,
    codes,
    answers,
  };
  writeFileSync(file('record'), JSON.stringify(record));
  writeFileSync(file('device'), JSON.stringify(device));
  await backup(newsroom.environment, file('backup'));
  const { DATA_DIR } = newsroom.environment;
  execFileSync('tar', ['-cJf', file('dataFolder'), '-C', DATA_DIR, 'database', 'secret'], {
    env: { ...process.env, XZ_OPT: '-9' },
  });
} finally {
  await browser.close();
  await newsroom.close();
}
