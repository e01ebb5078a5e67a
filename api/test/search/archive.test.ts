import { expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const archive = (query: string) => succeeded(newsroom.guest.get(`/archive?${query}`));

test('the archive lists live topics in brief, strictly before a time, by category and page', async () => {
  const march = await newsroom.publish({ publishAt: '2020-03-01T00:00:00Z', category: 'Sports' });
  const february: string[] = [];
  while (february.length < 52) {
    february.push(
      (await newsroom.publish({ publishAt: '2020-02-29T23:59:59.999Z', category: 'Culture' })).id,
    );
  }
  const editor = await newsroom.editor();
  await succeeded(editor.post(`/editor/topics/${february.pop()}/withdraw`));

  const { id, title, category, publishAt } = march;
  const opinions = march.opinions.map((opinion) => ({
    id: opinion.id,
    position: opinion.position,
  }));
  expect(await archive('categories=Sports')).toEqual({
    topics: [{ id, title, category, publishAt, opinions }],
    nextCursor: null,
  });

  const before = 'before=2020-02-29T19:00:00-05:00';
  const first = await archive(before);
  const second = await archive(`${before}&cursor=${first.nextCursor}`);
  expect([...first.topics, ...second.topics].map((topic) => topic.id)).toEqual(
    february.sort().reverse(),
  );
  expect(second.nextCursor).toBeNull();
});

test('a time that is not one is refused by name', async () => {
  const { status, body } = await newsroom.guest.get('/archive?before=March');
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['before']]);
});
