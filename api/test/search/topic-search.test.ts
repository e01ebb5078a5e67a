import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { nearSpellings, storeSpellings } from '../../src/storage/search/spellings';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';
import { fromNow, idsOf, search, withSlot } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
const found = async (term: string) => idsOf(await search(newsroom.guest, term));

test('an archived topic about tariffs is found, and opens', async () => {
  const { id, title, category, publishAt, state } = await newsroom.publish({
    title: 'Do ‘Tariffs’ work?',
    publishAt: fromNow(newsroom, -40 * DAY_MS),
  });
  expect(state).toBe('archived');
  expect(await search(newsroom.guest, ' TARIFF ')).toEqual([{ id, title, category, publishAt }]);
  expect((await newsroom.guest.get(`/topics/${id}`)).status).toBe(200);
});

test('search covers summary, facts, headlines, bullets, publications and bylines', async () => {
  const draft = validDraft({ summary: 'An aardvark.' });
  draft.facts[3].text = 'A bison.';
  const { id } = await newsroom.publish(
    withSlot(draft, 2, {
      headline: 'A caribou',
      publication: 'The Dingo',
      byline: 'Ferret Desk',
      bullets: ['One.', 'Two.', 'An egret.'],
    }),
  );
  for (const term of [
    'aardvark',
    'bison',
    'caribou',
    'dingo',
    'egret',
    'ferret',
    'egret aardvark',
  ]) {
    expect(await found(term), term).toEqual([id]);
  }
  expect(await found('aardvark tariffs')).toEqual([]);
});

test('title matches come first, then the newest, across pages', async () => {
  const publishAt = fromNow(newsroom, -DAY_MS);
  const inTitle = await newsroom.publish({ title: 'Ferries', publishAt });
  const tied: string[] = [];
  while (tied.length < 22) tied.push((await newsroom.publish({ summary: 'Ferry', publishAt })).id);
  const newest = await newsroom.publish({ summary: 'A ferry' });
  expect(await found('ferry')).toEqual([inTitle.id, newest.id, ...tied.sort().reverse()]);
});

test('a correction, a withdrawal and a return show at once, and after a restart', async () => {
  const topic = await newsroom.publish({ title: 'Gondolas' });
  const path = `/editor/topics/${topic.id}`;
  expect(await found('gondola')).toEqual([topic.id]);
  await succeeded(editor.put(path, { ...topic, title: 'Hovercraft' }));
  expect([await found('gondola'), await found('hovercraft')]).toEqual([[], [topic.id]]);
  await succeeded(editor.post(`${path}/withdraw`));
  expect(await found('hovercraft')).toEqual([]);
  await succeeded(editor.post(`${path}/publish`));
  expect(await found('hovercraft')).toEqual([topic.id]);

  const publishAt = fromNow(newsroom, -DAY_MS);
  await succeeded(editor.post(`${path}/publish`, { publishAt }));
  expect(await search(newsroom.guest, 'hovercraft')).toMatchObject([{ publishAt }]);
  await newsroom.restart();
  expect(await found('hovercraft')).toEqual([topic.id]);
});

test.each([
  ['', 'q'],
  ['q=%20a%20', 'q'],
  ['q=ab%00', 'q'],
  [`q=${'a'.repeat(201)}`, 'q'],
  ['q=ab&cursor=broken', 'cursor'],
])('the query "%s" is refused', async (query, field) => {
  const { status, body } = await newsroom.guest.get(`/topics/search?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('a search term reaches neither the log nor a cache', async () => {
  const { headers } = await newsroom.guest.get('/topics/search?q=unmentionable');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(newsroom.logLines.join('')).not.toContain('unmentionable');
});

test('a long query finds its other spellings without reading every stored word', async () => {
  const { storage } = newsroom.services;
  const wordFor = (number: number) => `${number}`.replace(/\d/g, (digit) => 'bcdfghjklm'[digit]);
  await storeSpellings(
    storage.db,
    Array.from({ length: 5000 }, (_, index) => wordFor(100_000 + index)).concat('framework'),
  );
  await storage.db.execute('analyze spellings');

  const typed = 'bipartisan officials strike agreement about infrastructure framewrok'.split(' ');
  await storage.write(async (tx) => {
    const scans = async () =>
      (await tx.execute("select pg_stat_get_xact_numscans('spellings'::regclass)::int")).rows;
    const before = await scans();
    expect((await nearSpellings(tx, typed)).get('framewrok')).toEqual(['framework']);
    expect(await scans()).toEqual(before);
  });
});
