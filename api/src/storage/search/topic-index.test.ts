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
