import type { EditorTopic, FieldErrors } from '@opinion-spectrum/contract';
import { tidyDraft } from '@opinion-spectrum/contract/rules';

import { cacheSavedTopic } from '@/hooks/editor/editor-topics';
import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { draftProblems } from '@/lib/editor/draft-problems';
import type { DraftValues } from '@/lib/editor/draft-values';
import { fetchReviewProgress, fetchTopic, type SaveOptions } from '@/lib/editor/topic-writes';
import type { OpenDraft } from '@/stores/editor/open-draft';

import type { DraftForm } from './form-errors';
import { askForCorrection, askWhichOrder, isReordered } from './save-questions';
import { showValues } from './use-draft-sync';
import {
  changedLinkPrompt,
  conflictPrompt,
  removalPrompt,
} from '@/components/editor/sheets/prompts';
import type { Ask } from '@/components/editor/sheets/use-prompt';

/** `topic` is the newest saved version known, which may have gone live since the form opened. */
export type Editing = { form: DraftForm; draft: OpenDraft; topic: EditorTopic | null; ask: Ask };

/** Stops an action before it has sent any change. */
export class NotSent extends Error {
  constructor(
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

function stopUnsent(error: unknown): never {
  throw new NotSent(errorMessage(error));
}

export function latestTopic({ draft }: Editing): Promise<EditorTopic | null> {
  return fetchTopic(draft).catch(stopUnsent);
}

/** Brings the saved version's changes into the form. False if the editor backed out. */
export async function mergeWith(
  { draft, ask }: Editing,
  topic: EditorTopic | null,
): Promise<boolean> {
  if (topic && topic.updatedAt !== draft.base?.updatedAt) cacheSavedTopic(draft.editorId, topic);
  return draft.mergeWith(topic, (conflict) => ask(conflictPrompt(conflict)));
}

export type Requirements = {
  complete: boolean;
  date?: boolean;
  /** The save would settle any difference over the placement. */
  settlement?: boolean;
  /** The editor wants to write a correction note, whatever has changed. */
  note?: boolean;
};

export async function checkedValues({ draft }: Editing, needs: Requirements): Promise<DraftValues> {
  const { values } = draft;
  // A correction note is checked in its own sheet.
  const problems = await draftProblems({ ...values, correction: '' }, needs.complete, draft.base);
  if (needs.date && !values.publishAt) problems.publishAt = 'Choose a date and time.';
  if (Object.keys(problems).length > 0) throw new NotSent('The draft breaks a rule.', problems);
  return values;
}

async function askAboutLinks({
  form,
  draft,
  ask,
}: Editing): Promise<SaveOptions['relinked'] | null> {
  const relinked: SaveOptions['relinked'] = {};
  for (const link of draft.changedLinks) {
    const answer = await ask(changedLinkPrompt(link, draft.base?.wasLive ?? false));
    if (!answer) return null;
    if (answer.slot) form.setValue(`opinions.${link.index}`, answer.slot);
    relinked[link.index] = answer.reactions;
  }
  return relinked;
}

/** The author sees both orders before any save that settles a difference. False if they backed out. */
async function askAboutDifference(editing: Editing, needs: Requirements): Promise<boolean> {
  const { draft } = editing;
  if (draft.base?.review !== 'differed' || !(needs.settlement || isReordered(editing))) return true;
  const { role, comparison } = await fetchReviewProgress(draft).catch(stopUnsent);
  return role !== 'author' || !comparison || askWhichOrder(editing, comparison);
}

/** Checks the form, asks what must be asked, and saves. Null if the editor backed out. */
export async function checkAndSave(
  editing: Editing,
  needs: Requirements,
  step?: SaveOptions['step'],
): Promise<EditorTopic | null> {
  const { draft, ask } = editing;
  await checkedValues(editing, needs);
  if (!(await askAboutDifference(editing, needs))) return null;
  const relinked = await askAboutLinks(editing);
  if (!relinked) return null;
  // Checked again, since an answer may have cleared bullets.
  await checkedValues(editing, needs);
  if (!(await askForCorrection(editing, needs.note))) return null;
  // Tidied before sending, so that a save whose answer is lost can be recognised on the server.
  showValues(editing.form, tidyDraft(draft.values));
  const { values } = draft;
  const saved = await draft.save(values, { step, relinked }).catch(async (error: unknown) => {
    if (!hasStatus(error, 409) || error.code !== 'has_reactions') throw error;
    const reactions = await ask(removalPrompt());
    return reactions && draft.save(values, { step, relinked, reactions });
  });
  if (saved) cacheSavedTopic(draft.editorId, saved);
  return saved;
}
