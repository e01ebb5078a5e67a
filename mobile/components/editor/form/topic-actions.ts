import type { EditorTopic, FieldErrors } from '@opinion-spectrum/contract';

import { changeState, noteChange, type StateChange } from '@/hooks/editor/editor-topics';
import { hasStatus } from '@/lib/api/api-error';
import { draftProblems } from '@/lib/editor/draft-problems';
import { type DraftValues, draftValues } from '@/lib/editor/draft-values';
import { momentInWords } from '@/lib/editor/local-time';
import { EditConflict, type ReactionsChoice } from '@/lib/editor/save-draft';
import { isCommitted, isLive, stageOf } from '@/lib/editor/topic-stage';
import { askToConfirm } from '@/stores/confirmation';
import type { OpenDraft } from '@/stores/open-draft';

import type { DraftForm } from './form-errors';
import { conflictQuestion, publishQuestion, reactionsQuestion } from './questions';
import type { Ask } from './use-question';

/** `topic` is the newest saved version known, which may have gone live since the form opened. */
export type Desk = { form: DraftForm; draft: OpenDraft; topic: EditorTopic | null; ask: Ask };

/** Null when there is nothing to tell: the editor backed out, or the form's status line says it. */
type Outcome = { message: string; closesForm?: boolean } | null;

export class InvalidDraft extends Error {
  constructor(readonly fields: FieldErrors) {
    super('The draft breaks a rule.');
  }
}

/** A copy, since react-hook-form changes its values in place as the editor types on. */
export const snapshotOf = (form: DraftForm): DraftValues => structuredClone(form.getValues());

async function checkedValues(
  { form }: Desk,
  needs: { complete: boolean; date?: boolean },
): Promise<DraftValues> {
  const values = snapshotOf(form);
  const problems = await draftProblems(values, needs.complete);
  if (needs.date && !values.publishAt) problems.publishAt = 'Choose a date and time.';
  if (Object.keys(problems).length > 0) throw new InvalidDraft(problems);
  return values;
}

function startOver({ form, draft }: Desk, topic: EditorTopic | null): void {
  draft.rebase(topic);
  form.reset(draftValues(topic));
  draft.change(draftValues(topic));
}

/** Takes over only what the server decides, so that text typed during the save stays. */
function adopt({ form, draft }: Desk, saved: EditorTopic, formerDate: string | null): void {
  const { opinions, publishAt } = form.getValues();
  for (const [index, { id }] of saved.opinions.entries()) {
    const isSameSlot = opinions.length === saved.opinions.length;
    if (isSameSlot && opinions[index]?.id !== id) form.setValue(`opinions.${index}.id`, id);
  }
  const followsServer = isLive(stageOf(saved)) || publishAt === formerDate;
  if (followsServer && publishAt !== saved.publishAt) form.setValue('publishAt', saved.publishAt);
  noteChange(draft.editorId, saved);
}

async function store(
  desk: Desk,
  values: DraftValues,
  reactions?: ReactionsChoice,
): Promise<EditorTopic | null> {
  const { form, draft, ask } = desk;
  const formerDate = draft.status.getState().base?.publishAt ?? null;
  try {
    const saved = await draft.save(values, reactions);
    adopt(desk, saved, formerDate);
    return saved;
  } catch (error) {
    if (error instanceof EditConflict) {
      const choice = await ask(conflictQuestion(form.getValues(), draftValues(error.theirs)));
      if (choice === 'theirs') startOver(desk, error.theirs);
      if (choice !== 'mine') return null;
      draft.rebase(error.theirs);
      return store(desk, values);
    }
    if (hasStatus(error, 409) && error.code === 'has_reactions') {
      const choice = await ask(reactionsQuestion(error.fields));
      return choice && store(desk, values, choice);
    }
    throw error;
  }
}

/** The answer may hold a colleague's newer words, so only its state and date are taken. */
async function moveOn({ draft }: Desk, change: StateChange, date?: string | null): Promise<void> {
  const { state, publishAt, wasLive } = await changeState(draft, change, date);
  const { base } = draft.status.getState();
  if (base) draft.rebase({ ...base, state, publishAt, wasLive });
}

async function scheduleAt(desk: Desk, publishAt: string): Promise<string> {
  await moveOn(desk, 'schedule', publishAt);
  return `Scheduled for ${momentInWords(publishAt)}.`;
}

async function save(desk: Desk): Promise<Outcome> {
  const stage = stageOf(desk.topic);
  const needs = { complete: isCommitted(stage), date: stage === 'scheduled' };
  const values = await checkedValues(desk, needs);
  const isMoved = values.publishAt !== (desk.draft.status.getState().base?.publishAt ?? null);
  const saved = await store(desk, values);
  if (saved?.state === 'scheduled' && isMoved && values.publishAt) {
    return { message: await scheduleAt(desk, values.publishAt) };
  }
  const wentLive = saved && !isLive(stage) && isLive(stageOf(saved));
  return wentLive ? { message: 'Saved. This topic went live while you were editing.' } : null;
}

async function schedule(desk: Desk): Promise<Outcome> {
  const values = await checkedValues(desk, { complete: true, date: true });
  if (!values.publishAt || !(await store(desk, values))) return null;
  return { message: await scheduleAt(desk, values.publishAt), closesForm: true };
}

async function publish(desk: Desk): Promise<Outcome> {
  const values = await checkedValues(desk, { complete: true });
  const wasLive = desk.topic?.wasLive ?? false;
  const isPast = values.publishAt !== null && new Date(values.publishAt) < new Date();
  const answer = await desk.ask(
    publishQuestion(wasLive, isPast && !wasLive ? values.publishAt : null),
  );
  if (!answer || !(await store(desk, values))) return null;
  await moveOn(desk, 'publish', answer.publishAt);
  return { message: 'Published.', closesForm: true };
}

async function withdraw(desk: Desk): Promise<Outcome> {
  const isConfirmed = await askToConfirm({
    title: 'Withdraw this topic?',
    message: desk.topic?.wasLive
      ? 'Readers will no longer see it. Its reactions are kept, and it can be published again.'
      : 'It will not go out at its scheduled time, and becomes your draft.',
    confirmLabel: 'Withdraw topic',
    destructive: true,
  });
  if (!isConfirmed) return null;
  await moveOn(desk, 'withdraw');
  return { message: 'Withdrawn.' };
}

async function discard(desk: Desk): Promise<Outcome> {
  const isConfirmed = await askToConfirm({
    title: 'Discard your changes?',
    message: 'The form goes back to the saved version.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isConfirmed) startOver(desk, desk.topic);
  return null;
}

export const TOPIC_ACTIONS = { save, schedule, publish, withdraw, discard };

export type TopicAction = keyof typeof TOPIC_ACTIONS;
