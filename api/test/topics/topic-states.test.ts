import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { openNewsroom } from '../support/newsroom';
import { sharedNewsroom } from '../support/shared-newsroom';
import { everyPage, fromNow, idsOf, search, withSlot } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const { guest } = newsroom;
const editor = await newsroom.editor();
const reader = await newsroom.reader();

const create = (draft = validDraft()) => succeeded(editor.post('/editor/topics', draft));
const act = (topic, action: string, body?: object) =>
  editor.post(`/editor/topics/${topic.id}/${action}`, body);
const save = (topic) => editor.put(`/editor/topics/${topic.id}`, topic);
const scheduleIn = async (ms: number, draft = validDraft()) =>
  succeeded(act(await create(draft), 'schedule', { publishAt: fromNow(newsroom, ms) }));
const shownState = async (topic) => (await guest.get(`/topics/${topic.id}`)).body.state;
const react = (topic) =>
  reader.put(`/opinions/${topic.opinions[0].id}/reaction`, { choice: 'disagree' });

test('two opinions at position 2 block publishing and scheduling, and the slot is named', async () => {
  const draft = await create(withSlot(validDraft(), 2, { position: 2 }));
  for (const action of ['publish', 'schedule']) {
    const { status, body } = await act(draft, action, { publishAt: fromNow(newsroom, DAY_MS) });
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ['opinions.2.position']]);
  }
  expect(await shownState(draft)).toBeUndefined();
});

test('a topic scheduled for two minutes on is absent now and present after three', async () => {
  const topic = await scheduleIn(2 * MINUTE_MS);
  const listed = async () => idsOf((await guest.get('/topics')).body.topics);
  await newsroom.advance(MINUTE_MS);
  expect(await listed()).toEqual([]);
  await newsroom.advance(2 * MINUTE_MS);
  expect(await listed()).toEqual([topic.id]);

  // The form was open all along.
  expect(await succeeded(save({ ...topic, title: 'Still saves' }))).toMatchObject({
    state: 'published',
    publishAt: topic.publishAt,
  });
});

test('drafts and scheduled topics leak through no public route', async () => {
  const secret = () => validDraft({ title: 'Embargoed', category: 'Sports' });
  for (const topic of [await create(secret()), await scheduleIn(300 * DAY_MS, secret())]) {
    const paths = ['/api/v1/topics', '/api/v1/overview', '/rss.xml', '/', `/topic/${topic.id}`];
    for (const path of paths) {
      expect(await (await fetch(newsroom.url + path)).text(), path).not.toContain('Embargoed');
    }
    expect(await search(guest, 'embargoed')).toEqual([]);
    expect((await editor.get(`/topics/${topic.id}`)).status).toBe(404);
    expect((await reader.get(`/editor/topics/${topic.id}`)).status).toBe(403);
    expect((await react(topic)).status).toBe(404);
    await succeeded(act(topic, 'withdraw'));
  }
  expect((await guest.get('/overview')).body).toMatchObject({
    counts: { Sports: 0 },
    withdrawnIds: [],
  });
});

test('scheduling refuses a past time and a live topic', async () => {
  const past = await act(await create(), 'schedule', { publishAt: fromNow(newsroom, -1) });
  expect(past).toMatchObject({
    status: 422,
    body: { error: { fields: { publishAt: expect.stringContaining('future') } } },
  });
  const live = await act(await newsroom.publish(), 'schedule', {
    publishAt: fromNow(newsroom, DAY_MS),
  });
  expect(live).toMatchObject({ status: 409, body: { error: { code: 'already_live' } } });
});

test('a scheduled topic stays valid, and only scheduling moves its date', async () => {
  const topic = await scheduleIn(200 * DAY_MS);
  expect((await save({ ...topic, title: '' })).status).toBe(422);
  expect((await save({ ...topic, publishAt: null })).body.publishAt).toBe(topic.publishAt);
  const moved = await act(topic, 'schedule', { publishAt: '2090-03-26T02:30:00+02:00' });
  expect(moved.body.publishAt).toBe('2090-03-26T00:30:00.000Z');
});

test("a scheduled topic that a colleague withdraws stays its author's, and open to the team", async () => {
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  const topic = await scheduleIn(DAY_MS);
  await succeeded(colleague.post(`/editor/topics/${topic.id}/withdraw`));
  expect((await colleague.get('/editor/topics')).body.topics).toEqual([]);
  expect(idsOf(await everyPage(editor, '/editor/topics'))).toContain(topic.id);
  await succeeded(save({ ...topic, title: 'Still saves' }));
  expect((await colleague.get(`/editor/topics/${topic.id}`)).body.title).toBe('Still saves');
});

test("the team's list pages through unscheduled drafts that have no date", async () => {
  const teamIds = async () => idsOf(await everyPage(editor, '/editor/topics?team=true')).sort();
  const expected = await teamIds();
  for (let made = 0; made < 21; made += 1) {
    const draft = await succeeded(act(await scheduleIn(DAY_MS), 'withdraw'));
    expected.push((await succeeded(save({ ...draft, publishAt: null }))).id);
  }
  expect(await teamIds()).toEqual(expected.sort());
});

test('an edit sent with a change of state or date is stored with it, or not at all', async () => {
  const topic = await scheduleIn(210 * DAY_MS);
  const edit = { ...topic, title: 'New text' };
  for (const action of ['schedule', 'date']) {
    const past = await act(topic, action, { edit, publishAt: fromNow(newsroom, -DAY_MS) });
    expect(past.status).toBe(422);
    expect((await editor.get(`/editor/topics/${topic.id}`)).body).toEqual(topic);
  }
  const publishAt = fromNow(newsroom, 211 * DAY_MS);
  const moved = await succeeded(act(topic, 'date', { edit, publishAt }));
  expect(moved).toMatchObject({ state: 'scheduled', title: 'New text', publishAt });
  await succeeded(act(topic, 'publish', { edit: { ...moved, title: 'Last word' } }));
  expect((await guest.get(`/topics/${topic.id}`)).body.title).toBe('Last word');
});

test.each(['publish', 'schedule', 'withdraw'])(
  'an edit that expects the state and date from before a %s is stale',
  async (action) => {
    const topic = await scheduleIn(220 * DAY_MS);
    await succeeded(act(topic, action, { publishAt: fromNow(newsroom, 221 * DAY_MS) }));
    const { body } = await save({ ...topic, title: 'Unaware', expected: topic });
    expect(body.error.code).toBe('stale_revision');
  },
);

test('an archive date is corrected while the topic is withdrawn', async () => {
  const topic = await newsroom.publish({ publishAt: '2020-02-03T09:00:00Z' });
  const publishAt = '2020-03-02T09:00:00.000Z';
  expect((await act(topic, 'date', { publishAt })).body.error.code).toBe('already_live');
  await succeeded(act(topic, 'withdraw'));
  expect((await act(topic, 'date', { publishAt })).body).toMatchObject({
    state: 'draft',
    publishAt,
  });
  expect((await act(topic, 'publish')).body).toMatchObject({ state: 'archived', publishAt });
});

test('publishing dates a topic now, whatever date its draft or schedule had', async () => {
  const dated = await create(validDraft({ publishAt: '2001-01-01T00:00:00Z' }));
  const requests = [
    [dated, {}],
    [await scheduleIn(DAY_MS), {}],
    [await create(), { publishAt: fromNow(newsroom, DAY_MS) }],
  ];
  for (const [topic, body] of requests) {
    const published = await succeeded(act(topic, 'publish', body));
    expect(published).toMatchObject({ state: 'published', publishAt: published.updatedAt });
  }
});

test('a topic keeps its date when published twice, or again after a withdrawal', async () => {
  const publishAt = fromNow(newsroom, -2 * DAY_MS);
  const topic = await newsroom.publish({ publishAt });
  expect(await succeeded(act(topic, 'publish'))).toEqual(topic);
  const withdrawn = await succeeded(act(topic, 'withdraw'));
  expect(withdrawn).toMatchObject({ state: 'draft', wasLive: true, publishAt });
  await succeeded(save({ ...withdrawn, publishAt: null }));
  expect((await act(topic, 'publish')).body).toMatchObject({ state: 'published', publishAt });
});

test('a withdrawn topic that is scheduled again stays withdrawn until it returns', async () => {
  const topic = await newsroom.publish();
  const withdrawnIds = async () => (await guest.get('/overview')).body.withdrawnIds;
  await act(topic, 'withdraw');
  await succeeded(act(topic, 'schedule', { publishAt: fromNow(newsroom, MINUTE_MS) }));
  expect([await shownState(topic), await withdrawnIds()]).toEqual([undefined, [topic.id]]);
  await newsroom.advance(MINUTE_MS);
  expect([await shownState(topic), await withdrawnIds()]).toEqual(['published', []]);
});

test('the calendar has scheduled and live topics from its start to just before its end', async () => {
  const [first, last] = [await scheduleIn(100 * DAY_MS), await scheduleIn(101 * DAY_MS)];
  await create(validDraft({ publishAt: first.publishAt }));
  const calendar = (from, to) => editor.get(`/editor/calendar?from=${from}&to=${to}`);
  expect((await calendar(first.publishAt, last.publishAt)).body.topics).toEqual([
    { id: first.id, title: first.title, publishAt: first.publishAt },
  ]);
  expect((await calendar(last.publishAt, first.publishAt)).status).toBe(422);
  expect((await calendar('1990-01-01T00:00:00Z', last.publishAt)).status).toBe(422);
});

test('30 days after its date a topic is archived, and stays visible, searchable and open', async () => {
  const publishAt = fromNow(newsroom, -29 * DAY_MS);
  const topic = await newsroom.publish({ title: 'Lighthouses', publishAt });
  await newsroom.advance(DAY_MS - 10 * MINUTE_MS);
  expect(await shownState(topic)).toBe('published');
  await newsroom.advance(10 * MINUTE_MS);
  expect(await shownState(topic)).toBe('archived');
  expect(idsOf(await search(guest, 'lighthouse'))).toEqual([topic.id]);
  expect((await react(topic)).status).toBe(200);
  expect((await save(topic)).body.state).toBe('archived');
});

test('what fell due while the server was down is published at start', async () => {
  const topic = await scheduleIn(MINUTE_MS);
  await newsroom.stop();
  await newsroom.advance(2 * MINUTE_MS);
  await newsroom.restart();
  await expect.poll(() => shownState(topic)).toBe('published');
});

test.runIf(newsroom.environment['DATABASE_URL'])(
  'another instance publishes a due topic only once, and follows every change',
  async ({ onTestFinished }) => {
    const { DATABASE_URL, AUTH_SECRET, SMTP_URL } = newsroom.environment as Record<string, string>;
    const other = await openNewsroom(
      { DATABASE_URL, AUTH_SECRET, SMTP_URL },
      { clock: newsroom.now },
    );
    onTestFinished(() => other.close());
    const topic = await scheduleIn(MINUTE_MS, validDraft({ title: 'Viaducts' }));
    const seenThere = async () => [
      (await other.guest.get(`/topics/${topic.id}`)).body.title,
      (await search(other.guest, 'viaduct'))[0]?.title,
    ];
    const signals: unknown[] = [];
    other.services.storage.watch('topic', (id) => id === topic.id && signals.push(id));
    expect(await seenThere()).toEqual([undefined, undefined]);

    await Promise.all([newsroom.advance(MINUTE_MS), other.runJobs()]);
    await expect.poll(seenThere).toEqual(['Viaducts', 'Viaducts']);
    await succeeded(save({ ...topic, title: 'A viaduct' }));
    await expect.poll(seenThere).toEqual(['A viaduct', 'A viaduct']);
    await succeeded(act(topic, 'withdraw'));
    await expect.poll(seenThere).toEqual([undefined, undefined]);
    expect(signals).toHaveLength(3);
  },
);
