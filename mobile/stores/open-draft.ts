import type { EditorTopic } from '@opinion-spectrum/contract';
import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '@/lib/api/api-error';
import { deviceStorage } from '@/lib/device/device-storage';
import { differsFrom, type DraftValues, draftValues, wordingOf } from '@/lib/editor/draft-values';
import { type ReactionsChoice, saveDraft } from '@/lib/editor/save-draft';

import { findWork, forgetWork, keepWork, type UnsavedWork } from './unsaved-work';

export type DraftStatus = {
  base: EditorTopic | null;
  isUnsaved: boolean;
  /** False when the device's storage refused the unsaved work. */
  isKept: boolean;
};

/** One form's topic. Every change is on the device until the server is known to have it. */
export type OpenDraft = {
  editorId: string;
  topicId: string;
  firstValues: DraftValues;
  status: StoreApi<DraftStatus>;
  /** False if these are the values that it already has. */
  change(values: DraftValues): boolean;
  save(values: DraftValues, reactions?: ReactionsChoice): Promise<EditorTopic>;
  /** Takes this version as the one that the next save replaces. */
  rebase(topic: EditorTopic | null): void;
};

const MOST_UNANSWERED = 20;

export function untouchedWork(
  editorId: string,
  topicId: string,
  base: EditorTopic | null,
): UnsavedWork {
  return { editorId, topicId, base, values: draftValues(base), unanswered: [], changedAt: 0 };
}

function isUnsaved({ base, values, unanswered }: UnsavedWork): boolean {
  return unanswered.length > 0 || differsFrom(base, values);
}

const mayHaveArrived = (error: unknown): boolean =>
  error instanceof ApiError && (error.unreachable || error.status >= 500);

export function openDraft(opened: UnsavedWork): OpenDraft {
  let work = opened;
  const status = createStore<DraftStatus>(() => ({
    base: opened.base,
    isUnsaved: isUnsaved(opened),
    isKept: true,
  }));

  function update(changes: Partial<UnsavedWork>): void {
    const kept = findWork(work);
    const isAnothers = kept !== undefined && kept.changedAt !== work.changedAt;
    work = { ...work, ...changes };
    const unsaved = isUnsaved(work);
    status.setState({ base: work.base, isUnsaved: unsaved });

    // Another tab, or this topic's next form, has typed since: only newer typing replaces that.
    if (isAnothers && !(unsaved && changes.values)) return;
    if (unsaved) keepWork(work);
    else forgetWork(work);
    void deviceStorage.flush().then((isKept) => status.setState({ isKept }));
  }

  function change(values: DraftValues): boolean {
    if (JSON.stringify(values) === JSON.stringify(work.values)) return false;
    update({ values, changedAt: Date.now() });
    return true;
  }

  async function save(values: DraftValues, reactions?: ReactionsChoice): Promise<EditorTopic> {
    const request = { ...work, values, reactions };
    const unanswered = [...new Set([...work.unanswered, wordingOf(values)])];
    update({ unanswered: unanswered.slice(-MOST_UNANSWERED) });
    try {
      const saved = await saveDraft(request);
      update({ base: saved, unanswered: [] });
      return saved;
    } catch (error) {
      if (!mayHaveArrived(error)) update({ unanswered: request.unanswered });
      throw error;
    }
  }

  return {
    editorId: opened.editorId,
    topicId: opened.topicId,
    firstValues: opened.values,
    status,
    save,
    change,
    rebase: (base) => update({ base, unanswered: [] }),
  };
}
