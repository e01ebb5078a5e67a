import { draftSchema } from '@opinion-spectrum/contract/schemas';
import fc from 'fast-check';
import { get, set } from 'react-hook-form';

import { fieldLabel, fieldPaths } from './draft-fields';
import { draftValues, fieldsOf } from './draft-values';
import { type Conflict, mergeDrafts, replayEditAsking, type Side } from './merge-drafts';

const PATHS = fieldsOf(draftSchema.parse(draftValues(null))).map(([path]) => path);

function changed(values: any, changes: Record<string, unknown>) {
  const copy = JSON.parse(JSON.stringify(values));
  for (const [path, value] of Object.entries(changes)) set(copy, path, value);
  return copy;
}

const START = changed(draftValues(null), {
  ...Object.fromEntries(PATHS.map((path) => [path, `first ${path}`])),
  ...Object.fromEntries([0, 1, 2, 3].map((slot) => [`opinions.${slot}.id`, `id ${slot}`])),
});

function merge(base: any, mine: any, theirs: any, side: Side = 'mine') {
  const asked: string[] = [];
  const values = mergeDrafts({ base, mine, theirs }, ({ path }) => {
    asked.push(fieldLabel(path));
    return side;
  });
  return { values, asked };
}

const withFacts = (texts: string | string[]) => ({
  ...START,
  facts: [...texts].map((text) => ({ text, sourceUrl: '' })),
});

test("the form lists and names every one of the contract's fields", () => {
  expect(fieldPaths(START).sort()).toEqual([...PATHS].sort());
  expect(new Set(PATHS.map(fieldLabel)).size).toBe(PATHS.length);
});

test("two editors' edits to random fields interleave, and none disappears unasked", async () => {
  const steps = (paths: string[]) =>
    fc.array(
      fc.record({
        who: fc.constantFrom(0, 1),
        act: fc.constantFrom('type', 'type', 'type', 'save', 'lose answer', 'lose request'),
        path: fc.constantFrom(...paths),
        side: fc.constantFrom<Side>('mine', 'theirs'),
      }),
      { minLength: 10, maxLength: 30 },
    );
  const runs = fc.shuffledSubarray(PATHS, { minLength: 1, maxLength: 12 }).chain(steps);
  const ending = [0, 1].map((who) => ({ who, act: 'save', path: '', side: 'mine' as Side }));
  let questions = 0;

  const property = fc.asyncProperty(runs, async (run) => {
    let stored = { ...START, state: 'draft' };
    const edits: any[] = [0, 1].map(() => ({ base: stored, values: START }));
    /** Typed texts, each unique, that nobody has typed over or declined. */
    const owed = new Map<unknown, string>();

    for (const [count, { who, act, path, side }] of [...run, ...ending].entries()) {
      const edit = edits[who];
      if (act === 'type') {
        owed.delete(get(edit.values, path));
        owed.set(`edit ${count}`, path);
        edit.values = changed(edit.values, { [path]: `edit ${count}` });
        continue;
      }
      const values = await replayEditAsking(edit, stored, async (conflict: Conflict) => {
        questions += 1;
        expect(conflict.mine).not.toEqual(get(edit.base, conflict.path));
        expect(conflict.theirs).not.toEqual(get(edit.base, conflict.path));
        const declined = side === 'mine' ? conflict.theirs : conflict.mine;
        for (const [, text] of fieldsOf(declined)) owed.delete(text);
        return side;
      });
      const base = stored;
      if (act !== 'lose request') stored = { ...stored, ...values };
      edits[who] = act === 'save' ? { base: stored, values } : { base, sent: values, values };
    }
    for (const [text, path] of owed) expect(get(stored, path)).toBe(text);
  });
  await fc.assert(property, { seed: 13, numRuns: 150 });
  expect(questions).toBeGreaterThan(50);
});

test.each([
  ['a removal and an edit further down', ['BCD', 'ABCx'], 'BCx', []],
  ['two additions', ['ABCDx', 'ABCDy'], 'ABCDyx', []],
  ['the same addition', ['ABCDx', 'ABCDx'], 'ABCDx', []],
  ['two removals', ['ABC', 'BCD'], 'BC', []],
  ['an edit to a fact that the other removed', ['AxCD', 'ACD'], 'AxCD', ['Fact 2']],
])('facts merge through %s', (_name, [mine, theirs], merged, asked) => {
  expect(merge(withFacts('ABCD'), withFacts(mine), withFacts(theirs))).toEqual({
    values: withFacts(merged),
    asked,
  });
});

test('a list that only one side changed comes out exactly as that side left it', () => {
  const facts = fc.array(fc.constantFrom('', 'A', 'B', 'C', 'D'), { maxLength: 8 }).map(withFacts);
  const property = fc.property(facts, facts, (base, edited) => {
    for (const [mine, theirs] of [
      [edited, base],
      [base, edited],
      [edited, edited],
    ]) {
      expect(merge(base, mine, theirs)).toEqual({ values: edited, asked: [] });
    }
  });
  fc.assert(property, { seed: 13 });
});

test('a bullet joins a mended link, but never a replaced article unasked', () => {
  const mine = changed(START, { 'opinions.1.bullets.0': 'About the old one' });
  const mended = changed(START, { 'opinions.1.url': 'new link' });
  expect(merge(START, mine, mended)).toEqual({
    values: changed(mine, { 'opinions.1.url': 'new link' }),
    asked: [],
  });
  const replaced = changed(mended, { 'opinions.1.headline': 'Another piece' });
  expect(merge(START, mine, replaced, 'theirs')).toEqual({
    values: replaced,
    asked: ['Opinion 2'],
  });
});

test("a picture's words merge, but are never put under another picture", () => {
  const base = { ...START, picture: { fileId: 'harbour', alt: 'A harbour', credit: '' } };
  const mine = changed(base, { 'picture.credit': 'Picture desk' });
  expect(merge(base, mine, changed(base, { 'picture.alt': 'Boats' }))).toEqual({
    values: changed(mine, { 'picture.alt': 'Boats' }),
    asked: [],
  });
  const theirs = changed(base, { 'picture.fileId': 'field', 'picture.alt': 'A field' });
  expect(merge(base, mine, theirs, 'theirs')).toEqual({ values: theirs, asked: ['Picture'] });
});
