import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@opinion-spectrum/contract';
import { topicSchema } from '@opinion-spectrum/contract/schemas';
import { parseFeed } from 'feedsmith';
import { describe, expect, test } from 'vitest';

import { ReadyBody } from '../../src/lib/ready-body';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';
import { everyPage, fromNow, idsOf } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const { guest } = newsroom;
const editor = await newsroom.editor();
const withdraw = (topic) => succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`));
const feedText = async () => (await fetch(`${newsroom.url}/rss.xml`)).text();

test('an empty newsroom has no topics and counts of zero', async () => {
  expect((await guest.get('/topics')).body).toEqual({ topics: [], nextCursor: null });
  expect((await guest.get('/overview')).body).toEqual({
    counts: { Politics: 0, International: 0, Sports: 0, Culture: 0, Business: 0, ScienceHealth: 0 },
    newest: null,
    withdrawnIds: [],
    version: expect.any(String),
    name: 'Opinion Spectrum News',
    samples: false,
  });
});

test('a published topic comes first, sorted by position, with nothing meant for editors', async () => {
  await newsroom.publish();
  const { id, opinions } = await newsroom.publish({ opinions: validDraft().opinions.reverse() });
  expect(opinions.map(({ position }) => position)).toEqual([4, 3, 2, 1]);

  const [first] = (await guest.get('/topics')).body.topics;
  expect(first.id).toBe(id);
  expect(first.opinions.map(({ position }) => position)).toEqual([1, 2, 3, 4]);
  expect(first).toEqual(topicSchema.parse(first));
  expect((await guest.get(`/topics/${id.toUpperCase()}`)).body).toEqual(first);
});

test('a bad token changes nothing on a public route', async () => {
  const answer = await guest.get('/topics', { authorization: 'Bearer nonsense' });
  expect(answer.body).toEqual((await guest.get('/topics')).body);
});

test('paging neither skips nor repeats among 25 topics of one moment, whatever happens mid-scroll', async () => {
  const publishAt = fromNow(newsroom, -DAY_MS);
  const ids: string[] = [];
  while (ids.length < 25) ids.push((await newsroom.publish({ category: 'Culture', publishAt })).id);

  const path = '/topics?categories=Culture';
  const first = await succeeded(guest.get(path));
  await newsroom.publish({ category: 'Culture' });
  await withdraw(first.topics.at(-1));
  const second = await succeeded(guest.get(`${path}&cursor=${first.nextCursor}`));
  const third = await succeeded(guest.get(`${path}&limit=5&cursor=${second.nextCursor}`));

  expect(idsOf([...first.topics, ...second.topics, ...third.topics])).toEqual(ids.sort().reverse());
  expect(third.nextCursor).toBeNull();
});

test('the filter is the OR of its categories, however they are typed', async () => {
  const sports = await newsroom.publish({ category: 'Sports' });
  const science = await newsroom.publish({ category: 'ScienceHealth' });
  const listed = async (list: string) =>
    idsOf(await everyPage(guest, `/topics?categories=${encodeURIComponent(list)}`));

  expect(await listed('Sports')).toEqual([sports.id]);
  expect(await listed('Sports,ScienceHealth')).toEqual([science.id, sports.id]);
  expect(await listed(' science + health, SPORTS,')).toEqual([science.id, sports.id]);
  expect(await listed('International')).toEqual([]);
  expect(await listed('')).toEqual(idsOf(await everyPage(guest, '/topics')));
});

const cursorOf = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');

test.each([
  ['categories', 'Gardening'],
  ['limit', '0'],
  ['limit', '51'],
  ['limit', 'ten'],
  ['cursor', 'broken'],
  ['cursor', '%00'],
  ['cursor', cursorOf([9e15, randomUUID()])],
  ['cursor', cursorOf([0, 'no id'])],
])('%s=%s is refused by name', async (name, value) => {
  const { status, body } = await guest.get(`/topics?${name}=${value}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [name]]);
});

test.each([randomUUID(), 'no-id', '%00'])('the topic %s is not found', async (id) => {
  expect((await guest.get(`/topics/${id}`)).status).toBe(404);
});

test('the overview counts live topics, and lists the latest withdrawal first', async () => {
  const publish = () => newsroom.publish({ category: 'Business' });
  const [older, newer, newest] = [await publish(), await publish(), await publish()];
  await withdraw(newer);
  await withdraw(older);
  const { body } = await guest.get('/overview');
  expect(body).toMatchObject({ counts: { Business: 1 }, newest: { id: newest.id } });
  expect(body.withdrawnIds.slice(0, 2)).toEqual([older.id, newer.id]);

  await editor.post(`/editor/topics/${older.id}/publish`);
  expect((await guest.get('/overview')).body.withdrawnIds).not.toContain(older.id);
});

test("the overview's version changes with every change that readers can see, and no other", async () => {
  const version = async () => (await guest.get('/overview')).body.version;
  const topic = await newsroom.publish({ publishAt: '2020-01-02T00:00:00Z' });
  const path = `/editor/topics/${topic.id}`;

  for (const change of [
    () => succeeded(editor.put(path, { ...topic, correction: 'It was May.' })),
    () => withdraw(topic),
    () => succeeded(editor.post(`${path}/publish`)),
    () => succeeded(editor.post(`${path}/publish`, { publishAt: '2019-01-02T00:00:00Z' })),
    () => newsroom.publish({ publishAt: '2018-01-02T00:00:00Z' }),
  ]) {
    const before = await version();
    await change();
    expect(await version()).not.toBe(before);
  }

  const before = await version();
  await succeeded(editor.post('/editor/topics', { title: 'A private draft' }));
  await newsroom.restart();
  expect(await version()).toBe(before);
});

describe('caching', () => {
  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip;q=0.5', 'gzip'],
    ['identity', null],
  ])('a client that accepts "%s" gets %s', async (accepted, encoding) => {
    const { headers, body } = await guest.get('/topics', { 'accept-encoding': accepted });
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(headers.get('vary')).toBe('Accept-Encoding');
    expect(body.topics).toHaveLength(10);
  });

  test('an ETag gets a 304 until the topic changes, and a proxy keeps it ten seconds', async () => {
    const topic = await newsroom.publish();
    for (const path of ['/topics', `/topics/${topic.id}`, '/overview']) {
      const { headers } = await guest.get(path);
      expect(headers.get('cache-control')).toContain('max-age=0, s-maxage=10');
      const known = { 'if-none-match': `"other", ${headers.get('etag')}` };
      expect(await guest.get(path, known)).toMatchObject({ status: 304, body: null });

      const stored = await succeeded(editor.get(`/editor/topics/${topic.id}`));
      await succeeded(editor.put(`/editor/topics/${topic.id}`, { ...stored, title: path }));
      expect(JSON.stringify((await guest.get(path, known)).body)).toContain(`"title":"${path}"`);
    }
  });

  test.each(['identity', 'br'])(
    'a repeated %s answer equals the first, and is logged alike',
    async (encoding) => {
      const { id } = await newsroom.publish();
      async function ask() {
        const { headers, ...answer } = await guest.get(`/topics/${id}`, {
          'accept-encoding': encoding,
        });
        const { time, ms, ...logged } = newsroom.logLines
          .map((line) => JSON.parse(line))
          .findLast((line) => line.route);
        return { ...answer, logged, headers: [...headers].filter(([name]) => name !== 'date') };
      }
      const first = await ask();
      expect(first.logged.route).toBe('/api/v1/topics/:id');
      newsroom.logLines.length = 0;
      expect(await ask()).toEqual(first);
      expect((await guest.delete(`/topics/${id}`)).status).toBe(404);
    },
  );

  test('a withdrawn topic leaves every cached answer at once', async () => {
    const topic = await newsroom.publish();
    const appearances = async () => [
      idsOf((await guest.get('/topics')).body.topics).includes(topic.id),
      idsOf((await guest.get('/topics?categories=Politics')).body.topics).includes(topic.id),
      (await guest.get(`/topics/${topic.id}`)).status === 200,
      (await feedText()).includes(topic.id),
    ];
    expect(await appearances()).toEqual([true, true, true, true]);
    await withdraw(topic);
    expect(await appearances()).toEqual([false, false, false, false]);
  });

  test('a read that began before a write is not kept after it', async () => {
    const { remember } = newsroom.services.liveTopics;
    let finishRead!: (body: ReadyBody) => void;
    const slow = remember('race', () => new Promise<ReadyBody>((done) => (finishRead = done)));
    await newsroom.publish();
    finishRead(new ReadyBody('before', 'text/plain'));
    await slow;
    const body = await remember('race', async () => new ReadyBody('after', 'text/plain'));
    expect(body.bytes.toString()).toBe('after');
  });
});

test('the RSS feed links each topic, and any text stays text in well-formed XML', async () => {
  const markup = `</item> ]]> <script>&amp; "x" 😀`;
  const topic = await newsroom.publish({
    title: `${markup.replace(']]', ']]\uFFFF')}\u0008\uFFFF`,
    summary: markup,
  });
  const text = await feedText();

  const outsideCdata = text.replace(/<!\[CDATA\[.*?]]>/gs, '');
  expect(outsideCdata).not.toMatch(/<script|]]>|&(?!(amp|lt|gt|quot|#39);)/);
  expect([text.includes('\u0008'), text.includes('\uFFFF')]).toEqual([false, false]);
  const { format, feed } = parseFeed(text);
  expect(format).toBe('rss');
  expect(feed.items).toHaveLength(30);
  expect(feed.items![0]).toMatchObject({
    title: markup,
    description: expect.stringContaining('&lt;/item&gt; ]]&gt; &lt;script&gt;&amp;amp;'),
    link: `${newsroom.url}/topic/${topic.id}`,
  });
});
