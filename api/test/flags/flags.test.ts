import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { tablesHolding } from '../support/account-helpers';
import { SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { readersOf } from '../support/crowd';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();

const NONE = { unfair_summary: 0, further_left: 0, further_right: 0, wrong_fact: 0, dead_link: 0 };
const flag = (reader, { id }, reason: string) => reader.put(`/opinions/${id}/flag`, { reason });
const resultsOf = ({ id }) => succeeded(editor.get(`/editor/topics/${id}/results`));
const firstFlags = async (topic) => (await resultsOf(topic)).opinions[0].flags;

test("a reader's latest flag stands, moves nothing, and goes with the account", async () => {
  const topic = await newsroom.publish();
  const shown = () => succeeded(newsroom.guest.get(`/topics/${topic.id}`));
  const before = await shown();
  const [one, other] = await readersOf(newsroom, 2);
  for (const reason of ['dead_link', 'further_right', 'further_right'])
    await succeeded(flag(one, topic.opinions[0], reason));
  await succeeded(flag(other, topic.opinions[0], 'further_right'));
  expect(await firstFlags(topic)).toEqual({ ...NONE, further_right: 2 });
  expect(await shown()).toEqual(before);

  await succeeded(one.delete('/me'));
  expect(await firstFlags(topic)).toEqual({ ...NONE, further_right: 1 });
  expect(await tablesHolding(newsroom, one.user.id)).toEqual(['users']);
});

test('only a fixed reason on a live opinion is taken', async () => {
  const topic = await newsroom.publish();
  const [reader] = await readersOf(newsroom, 1);
  expect((await flag(reader, topic.opinions[0], 'I dislike it')).status).toBe(422);
  expect((await flag(reader, { id: randomUUID() }, 'dead_link')).status).toBe(404);
  await succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`));
  expect((await flag(reader, topic.opinions[0], 'dead_link')).status).toBe(409);
  expect(await firstFlags(topic)).toEqual(NONE);
});

test('a replacement article starts without flags', async () => {
  const topic = await newsroom.publish();
  await succeeded(flag(editor, topic.opinions[0], 'dead_link'));
  topic.opinions[0].url = 'https://example.org/another-article';
  await succeeded(editor.put(`/editor/topics/${topic.id}`, topic));
  expect(await firstFlags(topic)).toEqual(NONE);
});

test('flags are new to each editor until that editor has seen them', async () => {
  const topic = await newsroom.publish();
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  const [reader] = await readersOf(newsroom, 1);
  const see = (upTo) => succeeded(editor.put(`/editor/topics/${topic.id}/flags-seen`, { upTo }));
  async function isNewTo(person) {
    const { topics } = await succeeded(person.get('/editor/topics?team=true'));
    return topics.find(({ id }) => id === topic.id).activity.hasNewFlags;
  }

  expect(await isNewTo(editor)).toBe(false);
  await succeeded(flag(reader, topic.opinions[1], 'wrong_fact'));
  expect(await isNewTo(editor)).toBe(true);
  await see((await resultsOf(topic)).lastFlaggedAt);
  await see('2020-01-01T00:00:00Z');
  await succeeded(flag(reader, topic.opinions[1], 'wrong_fact'));
  expect([await isNewTo(editor), await isNewTo(colleague)]).toEqual([false, true]);

  await see('2099-01-01T00:00:00Z');
  await newsroom.advance(1);
  await succeeded(flag(reader, topic.opinions[2], 'wrong_fact'));
  expect(await isNewTo(editor)).toBe(true);
});
