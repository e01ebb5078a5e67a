import { CATEGORIES, POSITIONS } from '@opinion-spectrum/contract';
import { publishingProblems } from '@opinion-spectrum/contract/rules';
import { draftSchema } from '@opinion-spectrum/contract/schemas';
import { expect, test } from 'vitest';

import { sampleDrafts } from './sample-drafts';

const drafts = sampleDrafts().map((draft) => draftSchema.parse(draft));
const opinions = drafts.flatMap((draft) => draft.opinions);

test('every sample may be published, and each category has two', () => {
  expect(drafts.map((draft) => publishingProblems(draft)).filter(Boolean)).toEqual([]);
  expect(drafts.map(({ category }) => category).sort()).toEqual(
    [...CATEGORIES, ...CATEGORIES].sort(),
  );
});

test('every link goes to example.org', () => {
  const sources = drafts.flatMap(({ facts }) => facts.flatMap(({ sourceUrl }) => sourceUrl ?? []));
  const links = [...opinions.map(({ url }) => url), ...sources];
  expect(new Set(links.map((link) => new URL(link).host))).toEqual(new Set(['example.org']));
});

test('no publication is tied to a position', () => {
  for (const name of new Set(opinions.map(({ publication }) => publication))) {
    const own = opinions.filter(({ publication }) => publication === name);
    expect(new Set(own.map(({ position }) => position))).toEqual(new Set(POSITIONS));
  }
});
