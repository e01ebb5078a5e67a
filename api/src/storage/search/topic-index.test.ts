import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TopicIndex } from './topic-index';

/** Later topics are older. */
function indexOf(...topics: { title: string; summary?: string }[]) {
  const index = new TopicIndex();
  for (const [age, topic] of topics.entries()) {
    const publishAt = new Date(Date.UTC(2030, 0, -age)).toISOString();
    const whole = { id: randomUUID(), summary: '', facts: [], opinions: [], publishAt, ...topic };
    index.put(whole as any, '1');
  }
  return index;
}

const titles = (index: TopicIndex, term: string) =>
  index.search(term).results.map(({ title }) => title);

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
])('"%s" finds "%s"', (term, title) => {
  expect(titles(indexOf({ title }, { title: 'Nothing else' }), term)).toEqual([title]);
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
])('"%s" does not find "%s"', (term, title) => {
  expect(titles(indexOf({ title }), term)).toEqual([]);
});

test('titles rank above other text, and whole words above beginnings', () => {
  const index = indexOf(
    { title: 'Fourth', summary: 'Air travel' },
    { title: 'Third', summary: 'AI at work' },
    { title: 'Aid second' },
    { title: 'AI first' },
  );
  expect(titles(index, 'AI')).toEqual(['AI first', 'Aid second', 'Third', 'Fourth']);
});

test('any title with a letter in it finds its own topic', () => {
  const title = fc.string({ unit: 'grapheme', maxLength: 30 }).map((text) => `a${text}`);
  const property = fc.property(title, (text) => {
    expect(titles(indexOf({ title: text }), text)).toEqual([text]);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('paging gives what a plain scan gives, for rare and common words, after edits and removals', () => {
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

  const property = fc.property(changes, fc.constantFrom('ant', 'bee', 'rare'), (list, term) => {
    const index = new TopicIndex();
    const topics = new Map();
    for (const { number, day, removes, ...text } of list) {
      const id = `00000000-0000-0000-0000-${String(number).padStart(12, '0')}`;
      const publishAt = new Date(Date.UTC(2030, 0, day)).toISOString();
      topics.set(id, { id, publishAt, facts: [], opinions: [], ...text });
      index.put(topics.get(id), '1');
      if (removes && topics.delete(id)) index.remove(id);
    }

    const rankOf = ({ title, summary }) =>
      [
        title === term,
        title.includes(term),
        summary.split(' ').includes(term),
        summary.includes(term),
      ].indexOf(true);
    const expected = [...topics.values()]
      .filter((topic) => rankOf(topic) >= 0)
      .sort(
        (a, b) => rankOf(a) - rankOf(b) || (b.publishAt + b.id).localeCompare(a.publishAt + a.id),
      );

    const pages = [index.search(term)];
    while (pages.at(-1)!.nextCursor) pages.push(index.search(term, pages.at(-1)!.nextCursor!));
    const found = pages.flatMap(({ results }) => results);
    expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  fc.assert(property, { seed: 7, numRuns: 50 });
});
