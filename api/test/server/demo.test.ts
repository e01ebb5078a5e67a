import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, onTestFinished, test } from 'vitest';

import { ELEVENTH_READER } from '../../src/demo/sample-readers';
import { sampleTopicId, seed } from '../../src/demo/seed';
import { apiClient, succeeded } from '../support/client';
import { freePort } from '../support/free-port';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
await seed(newsroom.services);

const allTopics = async (client = newsroom.guest) =>
  (await succeeded(client.get('/topics?limit=50'))).topics;

async function recapAfterOpposingAll(topic) {
  const reader = await newsroom.reader();
  for (const { id } of topic.opinions) {
    await succeeded(reader.put(`/opinions/${id}/reaction`, { choice: 'strong_oppose' }));
  }
  return succeeded(reader.get(`/topics/${topic.id}/recap`));
}

test("today's sample has charts and common ground, and another has none", async () => {
  const topics = await allTopics();
  expect(topics).toHaveLength(12);
  const today = await recapAfterOpposingAll(topics[0]);
  expect(today.commonGround).toBe(topics[0].opinions[2].id);
  expect(today.opinions[0].tally.total).toBeGreaterThan(30);

  const divided = topics.find(({ id }) => id === sampleTopicId('electoral-college'));
  expect((await recapAfterOpposingAll(divided)).commonGround).toBeNull();
});

test('the samples show both claims, corrections and a waiting review', async () => {
  const topics = await allTopics();
  expect(topics.slice(0, 3).map(({ placement }) => placement)).toEqual(['agreed', 'settled', null]);
  expect(topics.flatMap(({ corrections }) => corrections)).toHaveLength(2);
  const { reviews } = await succeeded((await newsroom.editor()).get('/editor/reviews'));
  expect(reviews).toMatchObject([{ topicId: sampleTopicId('free-buses') }]);
});

test("today's sample has flags and results, and the eleventh reader must prove the address", async () => {
  const [today] = await allTopics();
  const editor = await newsroom.editor();
  const { opinions, reactions } = await succeeded(editor.get(`/editor/topics/${today.id}/results`));
  expect(opinions[1].flags.further_left).toBe(4);
  expect(reactions.fromNewAccounts / reactions.total).toBeCloseTo(1 / 8, 1);

  const reader = newsroom.withSession(
    await succeeded(newsroom.guest.post('/auth/sign-in', ELEVENTH_READER)),
  );
  const { body } = await reader.put(`/opinions/${today.opinions[0].id}/reaction`, {
    choice: 'disagree',
  });
  expect(body.error.code).toBe('confirm_email');
});

test('a later run dates the samples back from its own day, and keeps what visitors did', async () => {
  const editor = await newsroom.editor();
  await succeeded(editor.post(`/editor/topics/${sampleTopicId('museums')}/withdraw`));
  const before = await recapAfterOpposingAll((await allTopics())[0]);
  await newsroom.advance(40 * DAY_MS);
  await seed(newsroom.services);

  const topics = await allTopics();
  expect(topics).toHaveLength(11);
  expect(newsroom.now().getTime() - Date.parse(topics[0].publishAt)).toBeLessThan(DAY_MS);
  expect(topics.filter(({ state }) => state === 'archived')).toMatchObject([
    { title: expect.stringContaining('tariffs') },
  ]);
  const corrected = topics.find(({ correction }) => correction);
  expect(Date.parse(corrected.correctedAt)).toBeGreaterThan(Date.parse(corrected.publishAt));
  const after = await recapAfterOpposingAll(topics[0]);
  expect(after.opinions[0].tally.total).toBe(before.opinions[0].tally.total + 1);
});

test('the demo command keeps to its own folder, and its link signs in an editor with a feed', async ({
  task,
  skip,
}) => {
  skip(task.file.projectName === 'postgres', 'the demo always uses the embedded database');
  const cwd = mkdtempSync(join(tmpdir(), 'demo-'));
  const port = await freePort();
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const entry = fileURLToPath(new URL('../../src/demo/main.ts', import.meta.url));
  const env = {
    PORT: String(port),
    DATA_DIR: join(cwd, 'real'),
    DATABASE_URL: 'unused',
    SMTP_URL: 'unused',
  };
  const demo = spawn(process.execPath, ['--import', tsx, entry], { cwd, env });
  onTestFinished(() => {
    demo.kill('SIGKILL');
    rmSync(cwd, { recursive: true, force: true, maxRetries: 5 });
  });
  let output = '';
  for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (text) => (output += text));
  await expect.poll(() => output, { timeout: 100_000 }).toContain('Ctrl+C');

  const url = `http://127.0.0.1:${port}`;
  const guest = apiClient(url);
  const token = new URL(/http\S+token=\S+/.exec(output)![0]).searchParams.get('token');
  const session = await succeeded(guest.post('/auth/email-link/verify', { token }));
  const editor = apiClient(url, session.token);
  const { articles } = await succeeded(editor.get('/editor/suggestions?q=four-day+week&limit=4'));
  expect(new Set(articles.map(({ publication }) => publication)).size).toBe(4);
  expect(articles.filter(({ url }) => url.includes('four-day-week'))).toHaveLength(4);
  expect((await guest.get('/overview')).body.samples).toBe(true);
  expect(await allTopics(guest)).toHaveLength(12);

  demo.kill('SIGTERM');
  expect(await once(demo, 'close')).toEqual([0, null]);
  expect(output).not.toContain('"route"');
  expect(readdirSync(cwd)).toEqual(['data-demo']);
}, 120_000);
