import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { provenReader, times } from '../support/account-helpers';
import { type Person, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';
import { fromNow } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();

async function readerWith(settings: object) {
  const reader = await provenReader(newsroom);
  await succeeded(reader.put('/settings', settings));
  return reader;
}

async function collect(reader: Person) {
  await newsroom.runJobs();
  return (await succeeded(reader.post('/me/notices/collect'))).notices;
}

/** One device of a reader: each call gives the notices after the cursor that it has kept. */
function deviceOf(reader: Person) {
  let cursor = '';
  return async () => {
    await newsroom.runJobs();
    const page = await succeeded(reader.get(`/me/notices?cursor=${cursor}`));
    cursor = page.cursor;
    return page.notices;
  };
}

const editor = await newsroom.editor();
const change = (topic, step: string) =>
  succeeded(editor.post(`/editor/topics/${topic.id}/${step}`));

const react = (reader: Person, opinion, choice = 'disagree') =>
  succeeded(reader.put(`/opinions/${opinion.id}/reaction`, { choice }));

test('a new topic is told once, and only to readers who opted in', async () => {
  const keen = await readerWith({ notifyDaily: true });
  const quiet = await readerWith({ notifyMilestones: true });
  await newsroom.publish({ publishAt: fromNow(newsroom, -2 * DAY_MS) });
  const topic = await newsroom.publish();

  const [one, other] = await times(2, () => collect(keen));
  expect([...one, ...other]).toMatchObject([
    { kind: 'daily', topicId: topic.id, body: topic.title },
  ]);
  expect(await collect(keen)).toEqual([]);
  expect(await collect(quiet)).toEqual([]);
});

test('a waiting notice is dropped when its topic is withdrawn or its toggle turned off', async () => {
  const [keen, tired] = await times(2, () => readerWith({ notifyDaily: true }));
  const [kept, withdrawn] = await times(2, () => newsroom.publish());
  await newsroom.runJobs();
  await change(withdrawn, 'withdraw');
  await tired.put('/settings', { notifyDaily: false });
  expect(await collect(keen)).toMatchObject([{ topicId: kept.id }]);
  expect(await collect(tired)).toEqual([]);
});

test('each milestone is told once, to those who opted in and had reacted by then', async () => {
  const topic = await newsroom.publish();
  const [opinion, neighbour] = topic.opinions;
  const [early, late, elsewhere] = await times(3, () => readerWith({ notifyMilestones: true }));
  const crowd = await times(24, () => provenReader(newsroom));
  await react(elsewhere, neighbour);
  for (const reader of [early, ...crowd.slice(0, 3)]) await react(reader, opinion);
  expect(await collect(early)).toEqual([]);

  await react(crowd[3], opinion);
  await react(late, opinion);
  expect(await collect(early)).toMatchObject([
    { kind: 'milestone', topicId: topic.id, title: 'An opinion you reacted to has 5 reactions' },
  ]);
  for (const reader of [late, elsewhere, crowd[0]]) expect(await collect(reader)).toEqual([]);

  // Falling below five and reaching it again is no news.
  for (const reader of crowd.splice(0, 2)) await succeeded(reader.delete('/me'));
  await react(crowd[2], opinion);
  expect(await collect(early)).toEqual([]);

  for (const reader of [...crowd, elsewhere]) await react(reader, opinion);
  for (const reader of [early, late]) {
    expect(await collect(reader)).toMatchObject([{ title: expect.stringContaining(' 25 ') }]);
  }
});

test('a milestone names its opinion, and says where it is', async () => {
  const topic = await newsroom.publish();
  const opinion = topic.opinions[2];
  const reader = await readerWith({ notifyMilestones: true });
  for (const each of [reader, ...(await times(4, () => provenReader(newsroom)))])
    await react(each, opinion);
  expect(await deviceOf(reader)()).toMatchObject([
    { opinionId: opinion.id, position: 3, body: expect.stringContaining(opinion.headline) },
  ]);
});

test('each signed-in device gets each notice once, even after a lost answer', async () => {
  const reader = await readerWith({ notifyDaily: true });
  const signIn = () => provenReader(newsroom, reader.user.email);
  const [second, third, fourth] = [await signIn(), await signIn(), await signIn()];
  const devices = [() => collect(third), () => collect(fourth), deviceOf(reader), deviceOf(second)];

  for (const title of ['First', 'Second']) {
    await newsroom.publish({ title });
    await newsroom.runJobs();
    // The device never sees this answer.
    await succeeded(reader.get('/me/notices'));
    for (const read of devices) {
      expect(await read()).toMatchObject([{ body: title }]);
      expect(await read()).toEqual([]);
    }
  }
  expect(await deviceOf(third)(), 'a device that moves over to a cursor').toEqual([]);
  expect(await deviceOf(await signIn())(), 'a later sign-in').toEqual([]);
  expect(await collect(await signIn())).toEqual([]);
});

test('a withdrawal pauses a notice, even for a device that reads later ones meanwhile', async () => {
  const [early, late] = (await times(2, () => readerWith({ notifyDaily: true }))).map(deviceOf);
  const paused = await newsroom.publish();
  expect(await early()).toMatchObject([{ topicId: paused.id }]);
  await change(paused, 'withdraw');
  const other = await newsroom.publish();
  for (const read of [early, late]) expect(await read()).toMatchObject([{ topicId: other.id }]);
  expect(await late()).toEqual([]);

  await change(paused, 'publish');
  expect(await late()).toMatchObject([{ topicId: paused.id }]);
  for (const read of [early, late]) expect(await read()).toEqual([]);
});

test('a topic over a day old is not called new', async () => {
  const read = deviceOf(await readerWith({ notifyDaily: true }));
  await newsroom.publish();
  await newsroom.advance(DAY_MS);
  expect(await read()).toEqual([]);
});
