import { expect, test } from 'vitest';

import { draftSchema } from './drafts';
import { fieldErrors } from './errors';

function errorsIn(draft: object) {
  const { error } = draftSchema.safeParse(draft);
  return error ? fieldErrors(error) : {};
}

const withBullet = (bullet: string) => ({ opinions: [{ bullets: [bullet] }] });

test.each(['a', '😀', '👨‍👩‍👧‍👦', '🇺🇦', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '👩🏽‍❤️‍💋‍👨🏻', 'e\u0301'])(
  'a bullet holds 200 of %s, and not 201',
  (character) => {
    expect(errorsIn(withBullet(` ${character.repeat(200)} `))).toEqual({});
    expect(errorsIn(withBullet(character.repeat(201)))).toEqual({
      'opinions.0.bullets.0': 'Use at most 200 characters.',
    });
  },
);

test('one character cannot carry endless accents', () => {
  expect(errorsIn(withBullet(`e${'\u0301'.repeat(5000)}`))).toHaveProperty([
    'opinions.0.bullets.0',
  ]);
});

test.each(['a\0b', 'half an emoji \uD83D'])('%j cannot be stored, and is refused', (title) => {
  expect(errorsIn({ title })).toEqual({ title: expect.stringContaining('broken character') });
});

test('null means absent', () => {
  const nulls = { title: null, category: null, publishAt: null, facts: null, opinions: null };
  expect(draftSchema.parse(nulls)).toEqual(draftSchema.parse({}));
});

test.each(['2030-01-31T09:00:00', '2030-02-30T09:00:00Z', '31/01/2030', '0001-01-01T00:00:00Z'])(
  'the date %s is refused',
  (publishAt) => {
    expect(Object.keys(errorsIn({ publishAt }))).toEqual(['publishAt']);
  },
);
