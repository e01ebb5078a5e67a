import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { react, reactAcross, readersOf } from '../support/crowd';
import { validDraft } from '../support/drafts';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const NONE = {
  strong_support: 0,
  support_some: 0,
  not_full_picture: 0,
  disagree: 0,
  strong_oppose: 0,
};
const fromNow = (ms: number) => new Date(newsroom.now().getTime() + ms);

async function debateWith(others: string[]) {
  const topic = await newsroom.publish();
  const [opinion] = topic.opinions;
  const [reader, ...rest] = await readersOf(newsroom, others.length + 1);
  await Promise.all(rest.map((other, index) => succeeded(react(other, opinion, others[index]))));
  return { topic, opinion, reader, rest };
}

const FOUR_OTHERS = ['strong_support', 'disagree', 'disagree', 'strong_oppose'];

test('a reaction is counted, and a change moves one count without changing the total', async () => {
  const { opinion, reader } = await debateWith(FOUR_OTHERS);
  const others = { ...NONE, strong_support: 1, disagree: 2, strong_oppose: 1 };

  expect((await react(reader, opinion, 'not_full_picture')).body).toEqual({
    choice: 'not_full_picture',
    tally: { opinionId: opinion.id, counts: { ...others, not_full_picture: 1 }, total: 5 },
  });
  const changed = { opinionId: opinion.id, counts: { ...others, strong_support: 2 }, total: 5 };
  expect((await react(reader, opinion, 'strong_support')).body.tally).toEqual(changed);
  expect((await reader.get(`/opinions/${opinion.id}/tally`)).body).toEqual({
    ...changed,
    choice: 'strong_support',
  });
});

test('a tally is withheld from guests, editors and readers who have not reacted to that opinion', async () => {
  const { topic, opinion, reader } = await debateWith([...FOUR_OTHERS, 'disagree']);
  await react(reader, topic.opinions[1], 'disagree');
  const path = `/opinions/${opinion.id}/tally`;
  expect((await newsroom.guest.get(path)).status).toBe(401);
  expect((await reader.get(path)).status).toBe(403);
  expect((await (await newsroom.editor()).get(path)).status).toBe(403);
});

test('under five reactions no route gives the counts', async () => {
  const { topic, opinion, reader } = await debateWith(FOUR_OTHERS.slice(1));
  const hidden = { opinionId: opinion.id, counts: null, total: 4 };
  expect((await react(reader, opinion, 'disagree')).body.tally).toEqual(hidden);
  expect((await reader.get(`/opinions/${opinion.id}/tally`)).body).toEqual({
    ...hidden,
    choice: 'disagree',
  });
  await reactAcross(reader, topic, [null, 'disagree', 'disagree', 'disagree']);
  expect((await reader.get(`/topics/${topic.id}/recap`)).body.opinions[0].tally).toEqual(hidden);
});

test('retries of one reaction count once, even when they arrive together', async () => {
  const { opinion, reader } = await debateWith([]);
  const tappedAt = fromNow(-1000);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => react(reader, opinion, 'disagree', tappedAt)),
  );
  expect(answers.map(({ body }) => body.tally.total)).toEqual(Array(8).fill(1));
});

test('a request older than the stored choice changes nothing and returns the stored one', async () => {
  const { opinion, reader } = await debateWith([]);
  await react(reader, opinion, 'disagree', fromNow(-3 * HOUR_MS));
  await react(reader, opinion, 'disagree', fromNow(-HOUR_MS));
  expect((await react(reader, opinion, 'strong_support', fromNow(-2 * HOUR_MS))).body.choice).toBe(
    'disagree',
  );
});

test('a device whose clock is a day ahead cannot lock its choice in', async () => {
  const { opinion, reader } = await debateWith([]);
  await react(reader, opinion, 'disagree', fromNow(DAY_MS));
  expect((await react(reader, opinion, 'support_some')).body.choice).toBe('support_some');
});

test('unknown, unpublished and withdrawn opinions are refused without spoiling their batch', async () => {
  const { opinion, reader } = await debateWith([]);
  const editor = await newsroom.editor();
  const draft = await succeeded(editor.post('/editor/topics', validDraft()));
  const withdrawn = await newsroom.publish();
  await succeeded(editor.post(`/editor/topics/${withdrawn.id}/withdraw`));

  const targets = [
    { id: randomUUID() },
    { id: 'nonsense' },
    draft.opinions[0],
    withdrawn.opinions[0],
    opinion,
  ];
  const answers = await Promise.all(targets.map((target) => react(reader, target, 'disagree')));
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 409, 200]);
  expect((await reader.get(`/opinions/${draft.opinions[0].id}/tally`)).status).toBe(404);
});

test('a choice outside the five, or a time without a zone, names its field', async () => {
  const { opinion, reader } = await debateWith([]);
  const { status, body } = await reader.put(`/opinions/${opinion.id}/reaction`, {
    choice: 'love',
    chosenAt: '2030-01-01 10:00',
  });
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields).sort()).toEqual(['choice', 'chosenAt']);
});

test("a reader's choices come back on another device, and nobody else's do", async () => {
  const { topic, reader } = await debateWith(FOUR_OTHERS);
  await reactAcross(reader, topic, [null, null, 'support_some']);
  const otherDevice = await newsroom.signInByLink(reader.user.email);
  expect((await otherDevice.get('/me/reactions')).body).toEqual({
    reactions: [
      { opinionId: topic.opinions[2].id, topicId: topic.id, position: 3, choice: 'support_some' },
    ],
    nextCursor: null,
  });
});

test('deleting an account takes it out of every tally, even while it is still reacting', async () => {
  const { topic, opinion, reader, rest } = await debateWith([...FOUR_OTHERS, 'disagree']);
  await reactAcross(reader, topic, Array(4).fill('support_some'));
  const taps = () => topic.opinions.map((each) => react(reader, each, 'not_full_picture'));
  const answers = await Promise.all([...taps(), reader.delete('/me'), ...taps()]);

  expect(answers.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
  expect((await rest[0].get(`/opinions/${opinion.id}/tally`)).body).toMatchObject({
    total: 5,
    counts: { support_some: 0, not_full_picture: 0 },
  });
  expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
});

test('an account gets 300 reactions a minute, then a 429 that says how long to wait', async () => {
  const { opinion, reader, rest } = await debateWith(['disagree']);
  for (let round = 0; round < 6; round += 1) {
    await Promise.all(
      Array.from({ length: 50 }, () => succeeded(react(reader, opinion, 'disagree'))),
    );
  }
  const refused = await react(reader, opinion, 'strong_support');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await react(rest[0], opinion, 'strong_support')).status).toBe(200);
});
