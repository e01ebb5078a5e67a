// Saves what this release stores on a server and a device, for later releases' tests to open:
// `npm run build && npx tsx e2e/freeze.ts`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Choice, DAY_MS, HOUR_MS } from '@opinion-spectrum/contract';
import { chromium, expect, type Page } from '@playwright/test';

import { backup } from '../api/src/commands/backup';
import { DATA_VERSION } from '../api/src/storage/database/migrations';
import { provenReader, subscriber } from '../api/test/support/account-helpers';
import { PASSWORD, succeeded } from '../api/test/support/client';
import { validDraft } from '../api/test/support/drafts';
import { openFeedSite, rss } from '../api/test/support/feed-site';
import { FROZEN_DIR, FROZEN_FILES } from '../api/test/support/frozen';
import { type Newsroom, openNewsroom } from '../api/test/support/newsroom';
import { version } from '../package.json';
import { button, field, openAs, tab } from './support/accounts';
import { LAUNCH_OPTIONS, PHONE } from './support/browser';
import { applyFilter } from './support/carousel';
import { appIsReady } from './support/open-app';
import {
  choose,
  crowdReacts,
  expectChosen,
  reactTo,
  spectrumOf,
  turnTo,
} from './support/reactions';
import { flipArgumentFirst } from './support/spectrum';

const LEFT: Choice[] = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT: Choice[] = ['strong_oppose', 'support_some', 'strong_support', 'strong_support'];

async function writeTopics(newsroom: Newsroom) {
  const editor = await newsroom.editor();
  const change = (topic, step: string, body?: object) =>
    succeeded(editor.post(`/editor/topics/${topic.id}/${step}`, body));
  const draft = (changes: object) => succeeded(editor.post('/editor/topics', changes));

  const archived = await newsroom.publish({ publishAt: new Date(Date.now() - 40 * DAY_MS) });
  const withdrawn = await change(await newsroom.publish(), 'withdraw');
  const live = await newsroom.publish({
    title: 'Café terraces, “late hours” and 🗳️',
    category: 'Sports',
    leftLabel: 'Close early',
    rightLabel: 'Stay open',
  });
  const correction = 'The vote is in May.';
  const debated = await succeeded(editor.put(`/editor/topics/${live.id}`, { ...live, correction }));
  const publishAt = new Date(Date.now() + 12 * HOUR_MS);
  const scheduled = await change(await draft(validDraft()), 'schedule', { publishAt });
  return { archived, withdrawn, debated, scheduled, unfinished: await draft({ title: 'An idea' }) };
}

async function fillServer(newsroom: Newsroom) {
  const editor = await newsroom.editor();
  await succeeded(editor.put('/settings', { notifyDaily: true }));
  await succeeded(editor.put('/me/password', { password: PASSWORD }));
  const topics = await writeTopics(newsroom);

  const reader = await newsroom.reader('reader@example.org');
  await succeeded(reader.put('/settings', { categoriesFilter: ['Culture'] }));
  await reactTo(reader, topics.debated, LEFT);
  await reactTo(editor, topics.debated, [LEFT[0], null, null, null]);
  const others = [...Array(4).fill(LEFT), ...Array(4).fill(RIGHT), RIGHT.with(0, null)];
  await crowdReacts(newsroom, topics.debated, others);
  await succeeded((await provenReader(newsroom)).delete('/me'));

  const site = await openFeedSite();
  const url = site.serve('/feed', rss([{ title: 'Terraces divide the town', by: 'City Desk' }]));
  await succeeded(editor.post('/editor/sources', { url })).finally(site.close);

  const people = { editor, reader, subscribed: await subscriber(newsroom) };
  // Leaves an encrypted code in the outbox.
  await newsroom.runJobs();
  await newsroom.stopJobs();
  const undecided = await provenReader(newsroom);
  await succeeded(undecided.put('/settings', { newsletter: true }));
  return { topics, people: { ...people, undecided } };
}

/** An editor who has set every preference, typed without saving, and reacted without a network. */
async function fillDevice(page: Page, editor, topic) {
  await openAs(page, editor, '/');
  await appIsReady(page);
  await applyFilter(page, 'Sports');
  await tab(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await tab(page, 'Editor').tap();
  await button(page, 'New topic').tap();
  await field(page, 'Title').fill('Half a thought');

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

async function readAnswers(people, topics: Record<string, any>) {
  const { id, opinions } = topics.debated;
  const paths = {
    reader: [
      '/topics',
      '/topics/search?q=cafe',
      `/topics/${id}/recap`,
      '/me/reactions',
      '/me/range',
    ],
    editor: [
      ...Object.values(topics).map((topic) => `/editor/topics/${topic.id}`),
      ...['/editor/sources', '/editor/suggestions?q=terraces', `/opinions/${opinions[0].id}/tally`],
    ],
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
  const { topics, people } = await fillServer(newsroom);
  const page = await browser.newPage({ ...PHONE, baseURL: newsroom.url });
  const device = await fillDevice(page, people.editor, topics.debated);
  const answers = await readAnswers(people, topics);
  await newsroom.stop();

  const sessions = Object.fromEntries(
    Object.entries(people).map(([who, { token, user }]) => [who, { token, user }]),
  );
  const record = { frozenAt: new Date(), dataVersion: DATA_VERSION, sessions, topics, answers };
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
