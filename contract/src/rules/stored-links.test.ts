import { expect, test } from 'vitest';

import { draftSchema } from '../schemas';
import { changedFields } from './changes';
import { publishingProblems } from './publishing';

const LINKS = [
  'https://post',
  'https://post,example/a',
  'https://post.example/b',
  'https://post.example/b?utm_source=x',
];

const stored: any = {
  ...draftSchema.parse({ title: 'Rents', category: 'Politics', summary: 'A vote.' }),
  state: 'published',
  facts: ['One', 'Two', 'Three'].map((text) => ({ text: `•\t${text}`, sourceUrl: null })),
  opinions: LINKS.map((url, at) => ({
    id: null,
    position: at + 1,
    url,
    headline: 'Rents',
    publication: 'Post',
    byline: null,
    paywalled: false,
    bullets: ['1.\tA', 'B', 'C'],
  })),
};

test('a topic that went live with untidy text and poor links can still be corrected', () => {
  const edit = draftSchema.parse({ ...stored, title: 'Rent caps' });
  expect(publishingProblems(edit, stored)).toBeNull();
  expect(changedFields(stored, edit)).toEqual(['title']);
});

test('its links are judged again once one changes, or it is withdrawn', () => {
  const edit = draftSchema.parse(stored);
  expect(Object.keys(publishingProblems(edit, { ...stored, state: 'draft' })!)).toEqual([
    'opinions.0.url',
    'opinions.3.url',
  ]);
  edit.opinions[0]!.url = 'http://post.example/c';
  expect(publishingProblems(edit, stored)).toHaveProperty(['opinions.0.url']);
});
