import type { EditorTopic } from '@opinion-spectrum/contract';

import { accountApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { type DraftValues, draftValues, wordingOf } from './draft-values';
import { nullIfMissing } from './missing';

export type ReactionsChoice = 'keep' | 'discard';

export type SaveRequest = {
  editorId: string;
  topicId: string;
  values: DraftValues;
  /** The saved version that the values were typed over. */
  base: EditorTopic | null;
  /** The wording of earlier saves that got no answer, and so may or may not have arrived. */
  unanswered: string[];
  reactions?: ReactionsChoice;
};

/** The server holds words that this form has never seen. */
export class EditConflict extends Error {
  constructor(readonly theirs: EditorTopic) {
    super('The topic was changed elsewhere.');
  }
}

function isOwnWording(current: EditorTopic, { base, values, unanswered }: SaveRequest): boolean {
  const known = [...unanswered, wordingOf(values), wordingOf(draftValues(base))];
  return known.includes(wordingOf(draftValues(current)));
}

function nullIfOutdated(error: unknown): null {
  return hasStatus(error, 409) && error.code === 'stale_revision' ? null : nullIfMissing(error);
}

/** Creates or updates the topic. An earlier save whose answer was lost is not a conflict. */
export async function saveDraft(request: SaveRequest): Promise<EditorTopic> {
  const { editorId, topicId, values, base, unanswered, reactions } = request;
  const path = `/editor/topics/${topicId}`;
  const options = { userId: editorId };

  if (base) {
    const edit = { ...values, revision: base.revision, reactions };
    const saved = await accountApi.put<EditorTopic>(path, edit, options).catch(nullIfOutdated);
    if (saved) return saved;
  }

  const current = await accountApi.get<EditorTopic>(path, options).catch(nullIfMissing);
  if (current) {
    if (!isOwnWording(current, request)) throw new EditConflict(current);
    return saveDraft({ ...request, base: current });
  }

  const draft = { ...values, id: topicId };
  const created = await accountApi.post<EditorTopic>('/editor/topics', draft, options);
  // An edit raises the revision, after which a first save that is still on its way changes nothing.
  return unanswered.length === 0 ? created : saveDraft({ ...request, base: created });
}
