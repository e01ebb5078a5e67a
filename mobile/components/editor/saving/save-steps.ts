import type { EditorTopic, FieldErrors } from '@opinion-spectrum/contract';

import { cacheSavedTopic } from '@/hooks/editor/editor-topics';
import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { draftProblems } from '@/lib/editor/draft-problems';
import type { DraftValues } from '@/lib/editor/draft-values';
import { fetchTopic, type SaveOptions } from '@/lib/editor/topic-writes';
import type { OpenDraft } from '@/stores/editor/open-draft';

import type { DraftForm } from './form-errors';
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

export function latestTopic({ draft }: Editing): Promise<EditorTopic | null> {
  return fetchTopic(draft).catch((error: unknown) => {
    throw new NotSent(errorMessage(error));
  });
}

/** Brings the saved version's changes into the form. False if the editor backed out. */
export async function mergeWith(
  { draft, ask }: Editing,
  topic: EditorTopic | null,
): Promise<boolean> {
  if (topic && topic.updatedAt !== draft.base?.updatedAt) cacheSavedTopic(draft.editorId, topic);
  return draft.mergeWith(topic, (conflict) => ask(conflictPrompt(conflict)));
}

export type Requirements = { complete: boolean; date?: boolean };

export async function checkedValues({ draft }: Editing, needs: Requirements): Promise<DraftValues> {
  const { values } = draft;
  const problems = await draftProblems(values, needs.complete);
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

/** Checks the form, asks what must be asked, and saves. Null if the editor backed out. */
export async function checkAndSave(
  editing: Editing,
  needs: Requirements,
  step?: SaveOptions['step'],
): Promise<EditorTopic | null> {
  const { draft, ask } = editing;
  await checkedValues(editing, needs);
  const relinked = await askAboutLinks(editing);
  if (!relinked) return null;
  // Checked again, since an answer may have cleared bullets.
  const values = await checkedValues(editing, needs);
  const saved = await draft.save(values, { step, relinked }).catch(async (error: unknown) => {
    if (!hasStatus(error, 409) || error.code !== 'has_reactions') throw error;
    const reactions = await ask(removalPrompt());
    return reactions && draft.save(values, { step, relinked, reactions });
  });
  if (saved) cacheSavedTopic(draft.editorId, saved);
  return saved;
}
