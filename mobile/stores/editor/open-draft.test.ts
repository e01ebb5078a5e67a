import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { draftValues } from '@/lib/editor/draft-values';
import { NO_ANSWER, serve, signInAs } from '@/test/server';

import { OpenDraft, untouchedWork } from './open-draft';
import { findWork } from './unsaved-work';

const KEY = { editorId: 'editor-id', topicId: 'topic-id' };
const PATH = '/editor/topics/topic-id';

const titled = (title: string) => ({ ...draftValues(null), title });
const saved = (title: string, revision = 1): any => ({
  ...titled(title),
  state: 'draft',
  revision,
});
const openOn = (base: any) => new OpenDraft(untouchedWork(KEY.editorId, KEY.topicId, base));

beforeEach(() => void signInAs('editor'));

test('a slow save from a closed form leaves what its next form has typed', async () => {
  let answer: (topic: unknown) => void;
  const pending = new Promise((resolve) => (answer = resolve));
  serve({ [`PUT ${PATH}`]: () => pending });
  const closed = openOn(saved('Start'));
  closed.change(titled('Sent'));
  const saving = closed.save(titled('Sent'));

  new OpenDraft(findWork(KEY)!).change(titled('Sent, and more'));
  answer!(saved('Sent', 2));
  await saving;
  expect(findWork(KEY)).toMatchObject({
    values: { title: 'Sent, and more' },
    base: { revision: 2 },
  });
});

test("a form that has not heard of another tab's typing does not erase it", () => {
  const [first, second] = [openOn(saved('Start')), openOn(saved('Start'))];
  first.change(titled('From the first'));
  second.change({ ...titled('Start'), summary: 'From the second' });
  expect(findWork(KEY)?.values).toMatchObject({
    title: 'From the first',
    summary: 'From the second',
  });
});

test('undoing a change leaves nothing unsaved, unless a save of it may have arrived', async () => {
  serve({ [`PUT ${PATH}`]: NO_ANSWER, [`GET ${PATH}`]: NO_ANSWER });
  const draft = openOn(saved('Start'));
  draft.change(titled('Changed'));
  draft.change(titled('Start '));
  expect(findWork(KEY)).toBeUndefined();

  expect(await draft.save(titled('Changed')).catch(isOutcomeUnknown)).toBe(true);
  expect(await draft.mergeWith(saved('Changed', 2), async () => null)).toBe(true);
  expect(findWork(KEY)?.values.title).toBe('Start ');
});

test('a save whose answer is lost succeeds if the server has it, and fails if not', async () => {
  const draft = openOn(saved('Start'));
  serve({ [`PUT ${PATH}`]: NO_ANSWER, [`GET ${PATH}`]: saved('Start') });
  await expect(draft.save(titled('Mine'))).rejects.toMatchObject({ code: 'not_applied' });
  serve({ [`PUT ${PATH}`]: NO_ANSWER, [`GET ${PATH}`]: saved('Mine', 2) });
  expect(await draft.save(titled('Mine'))).toMatchObject({ revision: 2 });
});

test('a first save that may still be on its way is outranked by an edit', async () => {
  const draft = openOn(null);
  serve({ 'POST /editor/topics': NO_ANSWER, [`GET ${PATH}`]: NO_ANSWER });
  await expect(draft.save(titled('Old'))).rejects.toMatchObject({ unreachable: true });

  serve({ 'POST /editor/topics': saved('New'), [`PUT ${PATH}`]: saved('New', 2) });
  expect(await draft.save(titled('New'))).toMatchObject({ revision: 2 });
});

test('a new topic that was also saved elsewhere is a conflict, not a loss', async () => {
  const draft = openOn(null);
  draft.change(titled('Mine'));
  const ask = jest.fn(async () => null);
  expect(await draft.mergeWith(saved('Theirs'), ask)).toBe(false);
  expect(ask).toHaveBeenCalledWith({ path: 'title', mine: 'Mine', theirs: 'Theirs' });
});
