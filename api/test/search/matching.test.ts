import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { topics as topicRows } from '../../src/storage/schema/topics';
import { TopicSearch } from '../../src/storage/search/topic-search';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const authorId = (await newsroom.editor()).user.id;
await newsroom.stopJobs();
const { storage } = newsroom.services;

function rowOf(topic, day: number) {
  const publishAt = new Date(Date.UTC(2020, 0, day));
  const dates = { publishAt, createdAt: publishAt, updatedAt: publishAt };
  return { id: randomUUID(), authorId, state: 'archived', summary: '', ...dates, ...topic };
}

/** An archive of only these topics. Later ones are older. */
async function indexOf(...topics: { title: string; summary?: string }[]) {
  await storage.db.delete(topicRows);
  await storage.db.insert(topicRows).values(topics.map((topic, age) => rowOf(topic, -age)));
  return new TopicSearch(storage);
}

async function everyResult(index: TopicSearch, term: string) {
  const pages = [await index.find(term)];
  while (pages.at(-1)!.nextCursor) pages.push(await index.find(term, pages.at(-1)!.nextCursor!));
  return pages.flatMap(({ results }) => results);
}

const titles = async (index: Promise<TopicSearch>, term: string) =>
  (await everyResult(await index, term)).map(({ title }) => title);

test.each([
  ['orban', 'Orbán wins'],
  ['ORBÁN', 'Orban wins'],
  ['orba\u0301n', 'Orbán wins'],
  ['lodz strasse', 'Łódź Straße'],
  ['istanbul', 'İSTANBUL'],
  ['tariff', 'New ‘Tariffs’'],
  ['tariffs', 'A tariff'],
  ['“tariffs”', 'A tariff'],
  ['policies change', 'A change of policy'],
  ['tax cut', 'Taxes cut'],
  ['woman voter', 'Women voters'],
  ['crises', 'The crisis'],
  ['steel tar', 'Tariffs on steel'],
  ['US', 'The U.S. votes'],
  ['u.s. vote', 'The US votes'],
  ['AI', 'Is A.I. safe?'],
  ['who', 'Who decides?'],
  ['the', 'To the end'],
  ["mayor's plan", 'The Mayor’s plan'],
  ['mayors plan', 'The Mayor’s plan'],
  ['dont vote', 'Don’t vote'],
  ["don't vote", 'Don’t vote'],
  ['email ban', 'E-mail ban'],
  ['covid 19', 'COVID-19'],
  ['1000 jobs', '1,000 jobs'],
  ['50%', 'Up by 50%'],
  ['reform', 'Re\u00ADform'],
  ['ｒｅｆｏｒｍ', 'Reform'],
  ['выборы', 'ВЫБОРЫ'],
  ['関税', '新しい関税の影響'],
  ['constructor', 'A constructor'],
  ['e-mail', 'Email ban'],
  ['H-1B', 'H1B visas'],
  ['h1b visa', 'H‑1B visas'],
  ['covid 19', 'Covid19'],
  ['1,000 jobs', '1000 jobs'],
  ['10 000 jobs', '10000 jobs'],
  ['10000 jobs', '10\u202F000 jobs'],
  ['voted', 'Voting by mail'],
  ['voting', 'A vote'],
  ['ban books', 'Banned books'],
  ['banning books', 'A book ban'],
  ['passed', 'Passing the bill'],
  ['denied', 'Denying bail'],
  ['delayed', 'A delay'],
  ['agreed', 'They agree'],
  ['the tariffs and timber', 'Tariffs on timber'],
  ['tarriffs', 'Tariffs'],
  ['tarifs timber', 'Tariffs on timber'],
  ['teriffs', 'Tariffs'],
  ['tairffs', 'Tariffs'],
  ['ariffs', 'Tariffs'],
  ['выбары', 'Выборы'],
])('"%s" finds "%s"', async (term, title) => {
  expect(await titles(indexOf({ title }, { title: 'Nothing else' }), term)).toEqual([title]);
});

test.each([
  ['%%', 'Tariffs'],
  ['__', 'US'],
  ['tar%', 'Tariffs'],
  ['t_riffs', 'Tariffs'],
  ['tar*', 'Tariffs'],
  ['tariffs | sports', 'Tariffs'],
  ['tariffs OR sports', 'Tariffs'],
  ['tariffs -steel', 'Tariffs'],
  ["' or 1=1 --", 'Tariffs'],
  ['tar steel', 'Tariffs on steel'],
  ['US vote', 'Use your vote'],
  ['AI', 'He said'],
  ['university', 'The universe'],
  ['won vote', 'They won’t vote'],
  ['terrifs', 'Tariffs'],
  ['10001', '10002 jobs'],
  ['the and', 'Tariffs'],
  ["x\\':* | !(y", 'Tariffs'],
])('"%s" does not find "%s"', async (term, title) => {
  expect(await titles(indexOf({ title }), term)).toEqual([]);
});

test('titles rank above other text, and whole words above beginnings', async () => {
  const index = indexOf(
    { title: 'Fourth', summary: 'Air travel' },
    { title: 'Third', summary: 'AI at work' },
    { title: 'Aid second' },
    { title: 'AI first' },
  );
  expect(await titles(index, 'AI')).toEqual(['AI first', 'Aid second', 'Third', 'Fourth']);
});

test('topics that lack a small word come after exact ones, and other spellings last', async () => {
  const inOrder = ['The timber', ...Array(25).fill('Timber'), ...Array(25).fill('Limber')];
  const index = indexOf(...inOrder.toReversed().map((title) => ({ title })));
  expect(await titles(index, 'the timber')).toEqual(inOrder);
});

test('a word too long for the database is still found', async () => {
  const index = indexOf({ title: 'Long', summary: `${'𐐨'.repeat(600)} ${'𐐨-'.repeat(600)}` });
  expect(await titles(index, '𐐨'.repeat(40))).toEqual(['Long']);
});

test('any title with a letter in it finds its own topic', async () => {
  const title = fc.string({ unit: 'grapheme', maxLength: 30 }).map((text) => `a${text}`);
  const property = fc.asyncProperty(title, async (text) => {
    expect(await titles(indexOf({ title: text }), text)).toEqual([text]);
  });
  await fc.assert(property, { seed: 6, numRuns: 500 });
});

test('paging gives what a plain scan gives, for rare and common words, after edits and removals', async () => {
  const WORDS = ['ant', 'antler', 'bee', 'beetle', 'cow'];
  const word = fc.oneof(
    { weight: 60, arbitrary: fc.constantFrom(...WORDS) },
    { weight: 1, arbitrary: fc.constant('rare') },
  );
  const change = fc.record({
    number: fc.nat(200),
    day: fc.nat(20),
    title: word,
    summary: fc.array(word, { maxLength: 3 }).map((words) => words.join(' ')),
    removes: fc.nat(9).map((roll) => roll === 0),
  });
  const changes = fc.array(change, { minLength: 100, maxLength: 400, size: 'max' });

  const terms = fc.constantFrom('ant', 'bee', 'rare');
  const property = fc.asyncProperty(changes, terms, async (list, term) => {
    const rows = list.map(({ number, day, removes, ...text }, at) => {
      const id = `00000000-0000-0000-0000-${String(number).padStart(12, '0')}`;
      return rowOf({ id, revision: at + 1, state: removes ? 'draft' : 'archived', ...text }, day);
    });
    const lastOfEach = (all) => [...new Map<string, any>(all.map((row) => [row.id, row])).values()];
    await (await indexOf(...lastOfEach(rows.toReversed()))).catchUp();
    const latest = lastOfEach(rows);
    await storage.db.execute(sql`
      update topics set (title, summary, state, revision, publish_at) =
        (edit.title, edit.summary, edit.state, edit.revision, edit."publishAt")
      from json_to_recordset(${JSON.stringify(latest)}::text::json) as edit
        (id uuid, title text, summary text, state topic_state, revision int, "publishAt" timestamptz)
      where topics.id = edit.id`);

    const rankOf = ({ title, summary }) =>
      [
        title === term,
        title.includes(term),
        summary.split(' ').includes(term),
        summary.includes(term),
      ].indexOf(true);
    const expected = latest
      .filter((topic) => topic.state !== 'draft' && rankOf(topic) >= 0)
      .sort(
        (a, b) => rankOf(a) - rankOf(b) || b.publishAt - a.publishAt || b.id.localeCompare(a.id),
      );

    const found = await everyResult(new TopicSearch(storage), term);
    expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
}, 240_000);
