import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { REFRESH_EVERY_MS } from '../../src/storage/feeds/refreshes';
import { succeeded } from '../support/client';
import { feedNewsroom } from '../support/feed-newsroom';
import { rss } from '../support/feed-site';

const { newsroom, editor, site, add } = await feedNewsroom();

const stories = async () => (await succeeded(editor.get('/editor/stories'))).stories;
const outlets = async () =>
  (await stories()).map(({ articles }) => articles.map(({ publication }) => publication).sort());
const daysAgo = (days: number) => new Date(newsroom.now().getTime() - days * DAY_MS).toUTCString();

test('stories run from most outlets to fewest, and follow the list of feeds', async () => {
  expect(await stories()).toEqual([]);
  const titles = (...all: string[]) => all.map((title) => ({ title }));
  await add(
    '/a',
    titles(
      'Stadium subsidy is a waste',
      'Stadium subsidy wins vote',
      'Who gains from the stadium subsidy?',
      'The rent cap protects tenants',
    ),
    'A',
  );
  const b = await add('/b', titles('A rent cap will hurt tenants', 'The joy of the comet'), 'B');
  expect(await outlets()).toEqual([['A', 'B'], ['A', 'A', 'A'], ['B']]);
  expect((await stories())[0].title).toContain('rent cap');

  await succeeded(editor.put(`/editor/sources/${b.id}`, { name: 'C' }));
  expect((await outlets())[0]).toEqual(['A', 'C']);
  await succeeded(editor.delete(`/editor/sources/${b.id}`));
  expect(await outlets()).toEqual([['A', 'A', 'A'], ['A']]);
});

test('stories hold the last three days, through refreshes and a restart', async () => {
  const items = [
    { title: 'Old comet', date: daysAgo(3.1) },
    { title: 'Rent cap', date: daysAgo(2.5), snippet: 'For tenants.' },
  ];
  await add('/days', items);
  await add('/copy', items);
  expect(await stories()).toMatchObject([
    { title: 'Rent cap', articles: [{ excerpt: 'For tenants.' }] },
  ]);

  site.serve('/days', rss([...items, { title: 'Undated stadium' }]));
  await newsroom.advance(REFRESH_EVERY_MS);
  expect(await stories()).toMatchObject([{ title: 'Undated stadium' }, { title: 'Rent cap' }]);
  await newsroom.restart();
  await newsroom.advance(DAY_MS);
  expect(await stories()).toMatchObject([{ title: 'Undated stadium' }]);
});
