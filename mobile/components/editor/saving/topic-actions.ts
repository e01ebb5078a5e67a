import type { EditorTopic } from '@opinion-spectrum/contract';

import { cacheSavedTopic } from '@/hooks/editor/editor-topics';
import { hasStatus } from '@/lib/api/api-error';
import { dateTimeLabel } from '@/lib/editor/local-time';
import { isCommitted, isLive, type Stage, stageOf } from '@/lib/editor/topic-stage';
import { advanceReview, withdrawTopic } from '@/lib/editor/topic-writes';
import { askToConfirm } from '@/stores/ui/confirmation';
import type { OpenDraft } from '@/stores/editor/open-draft';

import { publishPrompt, noLongerDraftPrompt } from '@/components/editor/sheets/prompts';
import {
  checkedValues,
  type Editing,
  latestTopic,
  mergeWith,
  checkAndSave,
  type Requirements,
} from './save-steps';

/** Null when there is nothing to tell: the editor backed out, or the form's status line says it. */
type Outcome = { message: string; closesForm?: boolean } | null;

/** True if saving would publish the changes sooner than the editor expects. */
function goesOutUnasked({ base, values }: OpenDraft, topic: EditorTopic): boolean {
  const [before, now] = [stageOf(base), stageOf(topic)];
  if (before === 'scheduled') return isLive(now) && topic.publishAt !== values.publishAt;
  return !isCommitted(before) && isCommitted(now);
}

function stageNews(before: Stage, now: Stage): Outcome {
  if (isCommitted(before) && !isCommitted(now)) {
    return { message: 'Saved as a draft. This topic was withdrawn while you were editing.' };
  }
  const wentLive = isLive(now) && !isLive(before);
  return wentLive ? { message: 'Saved. This topic went live while you were editing.' } : null;
}

const scheduledFor = (publishAt: string): string => `Scheduled for ${dateTimeLabel(publishAt)}.`;

/** Saves the form and leaves the topic in its state. Null if the editor backed out. */
async function saveInPlace(
  editing: Editing,
  extraNeeds: Partial<Requirements> = {},
): Promise<{ news: Outcome } | null> {
  const { draft, ask } = editing;
  const before = stageOf(draft.base);
  const topic = await latestTopic(editing);
  if (topic && goesOutUnasked(draft, topic) && !(await ask(noLongerDraftPrompt(topic))))
    return null;
  if (!(await mergeWith(editing, topic))) return null;

  const stage = stageOf(topic);
  const { publishAt } = draft.values;
  const isMoved = stage !== 'draft' && publishAt !== topic?.publishAt;
  const needs = { complete: isCommitted(stage), date: isMoved, ...extraNeeds };
  const saved = await checkAndSave(
    editing,
    needs,
    isMoved && publishAt ? { action: 'date', publishAt } : undefined,
  );
  if (!saved) return null;
  if (stage === 'scheduled' && isMoved && publishAt)
    return { news: { message: scheduledFor(publishAt) } };
  return { news: stageNews(before, stage) };
}

async function save(editing: Editing): Promise<Outcome> {
  return (await saveInPlace(editing))?.news ?? null;
}

async function addCorrection(editing: Editing): Promise<Outcome> {
  return (await saveInPlace(editing, { note: true }))?.news ?? null;
}

async function askForReview(editing: Editing): Promise<Outcome> {
  const { draft } = editing;
  if (!(await saveInPlace(editing, { complete: true }))) return null;
  cacheSavedTopic(draft.editorId, await advanceReview(draft, 'review'));
  return { message: 'Sent for a second placement.' };
}

async function settle(editing: Editing): Promise<Outcome> {
  const { draft } = editing;
  if (!(await saveInPlace(editing, { complete: true, settlement: true }))) return null;
  cacheSavedTopic(draft.editorId, await advanceReview(draft, 'settle'));
  return { message: 'Settled.' };
}

async function schedule(editing: Editing): Promise<Outcome> {
  if (!(await mergeWith(editing, await latestTopic(editing)))) return null;
  const { publishAt } = editing.draft.values;
  const saved = await checkAndSave(
    editing,
    { complete: true, date: true, settlement: true },
    publishAt ? { action: 'schedule', publishAt } : undefined,
  );
  return saved && publishAt ? { message: scheduledFor(publishAt), closesForm: true } : null;
}

async function publish(editing: Editing): Promise<Outcome> {
  const topic = await latestTopic(editing);
  if (!(await mergeWith(editing, topic))) return null;
  const { publishAt } = await checkedValues(editing, { complete: true });
  const pastDate = publishAt && new Date(publishAt) < new Date() ? publishAt : null;
  const answer = await editing.ask(publishPrompt(topic?.wasLive ?? false, pastDate));
  const saved =
    answer &&
    (await checkAndSave(
      editing,
      { complete: true, settlement: true },
      { action: 'publish', ...answer },
    ));
  return saved && { message: 'Published.', closesForm: true };
}

async function withdraw(editing: Editing): Promise<Outcome> {
  const topic = await latestTopic(editing);
  const isConfirmed = await askToConfirm({
    title: 'Withdraw this topic?',
    message: isLive(stageOf(topic))
      ? 'Readers will no longer see it. Its reactions are kept, and it can be published again.'
      : 'It will not go out at its scheduled time. The team can still edit it.',
    confirmLabel: 'Withdraw topic',
    destructive: true,
  });
  if (!isConfirmed) return null;
  const withdrawn = await withdrawTopic(editing.draft);
  editing.draft.noteState(withdrawn);
  cacheSavedTopic(editing.draft.editorId, withdrawn);
  return { message: 'Withdrawn.' };
}

async function discard({ draft, topic }: Editing): Promise<Outcome> {
  const isConfirmed = await askToConfirm({
    title: 'Discard your changes?',
    message: 'The form goes back to the saved version.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isConfirmed) draft.reset(topic);
  return null;
}

const TOPIC_ACTIONS = {
  save,
  addCorrection,
  askForReview,
  settle,
  schedule,
  publish,
  withdraw,
  discard,
};

export type TopicAction = keyof typeof TOPIC_ACTIONS;

/** Starts again if the topic changed between the action's reading it and saving it. */
export function runTopicAction(action: TopicAction, editing: Editing): Promise<Outcome> {
  return TOPIC_ACTIONS[action](editing).catch((error: unknown) => {
    if (hasStatus(error, 409) && error.code === 'stale_revision')
      return runTopicAction(action, editing);
    throw error;
  });
}
