import { draftValues } from '@/lib/editor/draft-values';
import { EditConflict } from '@/lib/editor/save-draft';
import { NO_ANSWER, refusal, serve, signInAs } from '@/test/server';

import { openDraft, untouchedWork } from './open-draft';
import { findWork } from './unsaved-work';

const KEY = { editorId: 'editor-id', topicId: 'topic-id' };
const PATH = '/editor/topics/topic-id';

const titled = (title: string) => ({ ...draftValues(null), title });
const saved = (title: string, revision = 1) => ({ ...titled(title), state: 'draft', revision });
const openOn = (base: any) => openDraft(untouchedWork(KEY.editorId, KEY.topicId, base));

beforeEach(() => void signInAs('editor'));

test('a slow save from a closed form leaves what its next form has typed', async () => {
  let answer: (topic: unknown) => void;
  const pending = new Promise((resolve) => (answer = resolve));
  serve({ [`PUT ${PATH}`]: () => pending });
  const closed = openOn(saved('Start'));
  closed.change(titled('Sent'));
  const saving = closed.save(titled('Sent'));

  openDraft(findWork(KEY)!).change(titled('Sent, and more'));
  answer!(saved('Sent', 2));
  await saving;
  expect(findWork(KEY)?.values.title).toBe('Sent, and more');
});

test('undoing a change leaves nothing unsaved, unless a save of it may have arrived', async () => {
  serve({ [`PUT ${PATH}`]: NO_ANSWER });
  const draft = openOn(saved('Start'));
  draft.change(titled('Changed'));
  draft.change(titled('Start '));
  expect(findWork(KEY)).toBeUndefined();

  await expect(draft.save(titled('Changed'))).rejects.toMatchObject({ unreachable: true });
  expect(findWork(KEY)?.values.title).toBe('Start ');
});

test('a first save that may still be on its way is outranked by an edit', async () => {
  const draft = openOn(null);
  serve({ 'POST /editor/topics': NO_ANSWER });
  await expect(draft.save(titled('Old'))).rejects.toMatchObject({ unreachable: true });

  serve({ 'POST /editor/topics': saved('New'), [`PUT ${PATH}`]: saved('New', 2) });
  expect(await draft.save(titled('New'))).toMatchObject({ revision: 2 });
});

test("a new topic that another tab has saved is a conflict, not that tab's loss", async () => {
  serve({ [`GET ${PATH}`]: saved('From the other tab') });
  await expect(openOn(null).save(titled('Mine'))).rejects.toBeInstanceOf(EditConflict);
});

test("a colleague's save that changed no word is no conflict", async () => {
  serve({
    [`GET ${PATH}`]: saved('Start', 2),
    [`PUT ${PATH}`]: ({ body }) =>
      body.revision === 2 ? saved(body.title, 3) : refusal(409, { code: 'stale_revision' }),
  });
  expect(await openOn(saved('Start')).save(titled('Mine'))).toMatchObject({ title: 'Mine' });
});
