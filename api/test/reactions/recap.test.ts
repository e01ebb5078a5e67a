import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createRecapReader } from '../../src/storage/reactions/recap';
import { createTallyReader } from '../../src/storage/reactions/tallies';
import { succeeded } from '../support/client';
import { react, reactAcross, readersOf } from '../support/crowd';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

const LEFT_READER = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT_READER = ['strong_oppose', 'support_some', 'strong_support', 'strong_support'];

/** Five readers on each side, who all support the opinion at position 2. */
async function dividedDebate() {
  const topic = await newsroom.publish();
  const readers = await readersOf(newsroom, 10);
  await Promise.all(
    readers.map((reader, index) =>
      reactAcross(reader, topic, index < 5 ? LEFT_READER : RIGHT_READER),
    ),
  );
  return { topic, readers, recap: () => succeeded(readers[0].get(`/topics/${topic.id}/recap`)) };
}

test('the recap is withheld until the reader has reacted to all four opinions', async () => {
  const topic = await newsroom.publish();
  const [reader] = await readersOf(newsroom, 1);
  await reactAcross(reader, topic, LEFT_READER.slice(0, 3));
  expect((await reader.get(`/topics/${topic.id}/recap`)).status).toBe(403);

  await react(reader, topic.opinions[3], 'disagree');
  const { body } = await reader.get(`/topics/${topic.id}/recap`);
  expect(body.commonGround).toBeNull();
  expect(body.opinions.map(({ position, choice, camps }) => [position, choice, camps])).toEqual([
    [1, 'strong_support', null],
    [2, 'support_some', null],
    [3, 'disagree', null],
    [4, 'disagree', null],
  ]);
});

test('the common ground is the opinion that both camps support', async () => {
  const { topic, recap } = await dividedDebate();
  const { opinions, commonGround } = await recap();
  expect(commonGround).toBe(topic.opinions[1].id);
  expect(opinions[1].camps).toEqual({
    left: { readers: 5, supporters: 5 },
    right: { readers: 5, supporters: 5 },
  });
  expect(opinions[0].camps).toEqual({
    left: { readers: 5, supporters: 5 },
    right: { readers: 5, supporters: 0 },
  });
});

test('changed minds and deleted accounts show in the recap at once', async () => {
  const { topic, readers, recap } = await dividedDebate();
  await Promise.all(readers.slice(7).map((reader) => react(reader, topic.opinions[1], 'disagree')));
  expect((await recap()).commonGround).toBeNull();
  await succeeded(readers[9].delete('/me'));
  expect((await recap()).opinions[1]).toMatchObject({ camps: null, tally: { total: 9 } });
});

test('the camps follow the opinions when an editor moves them', async () => {
  const { topic, recap } = await dividedDebate();
  const mirrored = topic.opinions.map((opinion) => ({
    ...opinion,
    position: 5 - opinion.position,
  }));
  await succeeded(
    (await newsroom.editor()).put(`/editor/topics/${topic.id}`, { ...topic, opinions: mirrored }),
  );

  const { opinions, commonGround } = await recap();
  expect(commonGround).toBe(topic.opinions[1].id);
  expect(opinions[3]).toMatchObject({
    opinionId: topic.opinions[0].id,
    camps: { left: { supporters: 0 }, right: { supporters: 5 } },
  });
});

test('replacing an opinion empties its tally and the camps, and keeps the other tallies', async () => {
  const { topic, readers, recap } = await dividedDebate();
  const opinions = topic.opinions.with(0, {
    ...topic.opinions[0],
    url: 'https://example.org/another',
  });
  const edited = await succeeded(
    (await newsroom.editor()).put(`/editor/topics/${topic.id}`, {
      ...topic,
      opinions,
      reactions: 'discard',
    }),
  );
  // A tap that was still queued for the old article.
  expect((await react(readers[1], topic.opinions[0], 'disagree')).status).toBe(404);
  await react(readers[0], edited.opinions[0], 'disagree');

  expect((await recap()).opinions.map(({ tally, camps }) => [tally.total, camps])).toEqual([
    [1, null],
    [10, null],
    [10, null],
    [10, null],
  ]);
  expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
});

test('readers who ask at the same moment each get their own recap and tally, or their own refusal', async () => {
  const [divided, other] = [await dividedDebate(), await newsroom.publish()];
  const [left, right] = [divided.readers[0], divided.readers[9]];
  const [stranger] = await readersOf(newsroom, 1);
  await reactAcross(stranger, other, Array(4).fill('not_full_picture'));

  const { db } = newsroom.services.storage;
  const questions = (...ids: string[]) =>
    ids.flatMap((id) => [left, stranger, right].map(({ user }) => ({ id, userId: user.id })));
  const unknown = randomUUID();
  const statusOf = ({ status }) => status;

  const readRecap = createRecapReader(db);
  const recaps = questions(divided.topic.id, other.id, unknown).map((question) =>
    readRecap(question).then(({ opinions }) => opinions.map(({ choice }) => choice), statusOf),
  );
  expect(await Promise.all(recaps)).toEqual([
    ...[LEFT_READER, 403, RIGHT_READER],
    ...[403, Array(4).fill('not_full_picture'), 403],
    ...[404, 404, 404],
  ]);

  const readTally = createTallyReader(db);
  const tallies = questions(divided.topic.opinions[0].id, other.opinions[0].id, unknown).map(
    (question) => readTally(question).then(({ total }) => total, statusOf),
  );
  expect(await Promise.all(tallies)).toEqual([10, 403, 10, 403, 1, 403, 404, 404, 404]);
});
