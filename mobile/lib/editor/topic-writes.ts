import type {
  DraftEdit,
  EditorTopic,
  ReactionsChoice,
  ReviewProgress,
} from '@opinion-spectrum/contract';

import { accountApi } from '@/lib/api/client';
import { writeAndVerify } from '@/lib/api/write-outcome';
import { loadSchemas } from '@/lib/ui/forms';

import { draftValues } from './draft-values';
import { type Edit, holdsEdit } from './merge-drafts';
import { nullIfMissing } from './missing';
import { isLive, stageOf } from './topic-stage';

export type TopicKey = { editorId: string; topicId: string };

export type SaveOptions = {
  /** A change of state or date that is stored with the values, or not at all. */
  step?:
    | { action: 'publish'; publishAt: string | null }
    | { action: 'schedule' | 'date'; publishAt: string };
  /** The answer for each changed link, by slot. */
  relinked?: Record<number, ReactionsChoice>;
  /** The answer for the opinions that the save removes. */
  reactions?: ReactionsChoice;
};

function optionsFor(key: TopicKey): { params: { id: string }; userId: string } {
  return { params: { id: key.topicId }, userId: key.editorId };
}

/** Null if the topic was never saved, or has been deleted. */
export function fetchTopic(key: TopicKey): Promise<EditorTopic | null> {
  return accountApi('GET /editor/topics/:id', optionsFor(key)).catch(nullIfMissing);
}

async function sendEdit(key: TopicKey, edit: Edit, options: SaveOptions): Promise<EditorTopic> {
  const { values } = edit;
  const { step, relinked, reactions } = options;
  const { params, userId } = optionsFor(key);
  const base =
    edit.base ??
    (await accountApi('POST /editor/topics', { body: { ...values, id: key.topicId }, userId }));
  // An earlier first save may still be on its way. It changes nothing once the revision has risen.
  if (!edit.base && !edit.sent && !step) return base;

  const body: DraftEdit = {
    ...values,
    opinions: values.opinions.map((slot, index) => ({ ...slot, reactions: relinked?.[index] })),
    reactions,
    revision: base.revision,
    expected: { state: base.state, publishAt: base.publishAt, review: base.review },
  };
  if (!step) return accountApi('PUT /editor/topics/:id', { params, body, userId });
  if (step.action === 'publish') {
    const change = { publishAt: step.publishAt, edit: body };
    return accountApi('POST /editor/topics/:id/publish', { params, body: change, userId });
  }
  const change = { publishAt: step.publishAt, edit: body };
  return accountApi(`POST /editor/topics/:id/${step.action}`, { params, body: change, userId });
}

function hasTakenStep(topic: EditorTopic, { step }: SaveOptions): boolean {
  if (step?.action === 'publish') return isLive(stageOf(topic));
  return step?.action !== 'schedule' || topic.state !== 'draft';
}

/** Creates or updates the topic. The server refuses if it has changed in any way since `edit.base`. */
export function saveTopic(key: TopicKey, edit: Edit, options: SaveOptions): Promise<EditorTopic> {
  return writeAndVerify(
    () => sendEdit(key, edit, options),
    async () => {
      const [topic, { draftSchema }] = await Promise.all([fetchTopic(key), loadSchemas()]);
      const tidied = { base: edit.base, values: draftValues(draftSchema.parse(edit.values)) };
      return topic && hasTakenStep(topic, options) && holdsEdit(topic, tidied) ? topic : undefined;
    },
  );
}

export function withdrawTopic(key: TopicKey): Promise<EditorTopic> {
  return writeAndVerify(
    () => accountApi('POST /editor/topics/:id/withdraw', optionsFor(key)),
    () => fetchTopic(key).then((topic) => (topic?.state === 'draft' ? topic : undefined)),
  );
}

export function fetchReviewProgress(key: TopicKey): Promise<ReviewProgress> {
  return accountApi('GET /editor/topics/:id/review', optionsFor(key));
}

/** Asks for a second placement, or settles a difference. Either may safely be repeated. */
export function advanceReview(key: TopicKey, step: 'review' | 'settle'): Promise<EditorTopic> {
  return accountApi(`POST /editor/topics/:id/${step}`, optionsFor(key));
}

export async function deleteTopic(key: TopicKey): Promise<void> {
  await writeAndVerify(
    () => accountApi('DELETE /editor/topics/:id', optionsFor(key)).catch(nullIfMissing),
    () => fetchTopic(key).then((topic) => (topic ? undefined : null)),
  );
}
