import { useEffect } from 'react';
import type { PathValue } from 'react-hook-form';

import { type DraftValues, leavesOf } from '@/lib/editor/draft-values';
import type { OpenDraft } from '@/stores/editor/open-draft';

import type { DraftForm, FieldPath } from './form-errors';

/** Field by field where it can, since a reset remounts the lists and takes the cursor from them. */
export function showValues(form: DraftForm, values: DraftValues): void {
  const shown = new Map(leavesOf(form.getValues()));
  const wanted = leavesOf(values) as [FieldPath, PathValue<DraftValues, FieldPath>][];
  if (wanted.length !== shown.size || wanted.some(([path]) => !shown.has(path))) {
    return form.reset(structuredClone(values));
  }
  for (const [path, value] of wanted) {
    if (shown.get(path) !== value) form.setValue(path, value);
  }
}

/** Keeps the form and its draft equal, whichever changes. */
export function useDraftSync(form: DraftForm, draft: OpenDraft, onTyped: () => void): void {
  useEffect(() => {
    let isShowing = false;
    const stopWatching = draft.watch((values) => {
      isShowing = true;
      showValues(form, values);
      isShowing = false;
    });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        // A copy, since react-hook-form changes its values in place.
        if (!isShowing && draft.change(structuredClone(form.getValues()))) onTyped();
      },
    });
    return () => {
      stopWatching();
      unsubscribe();
    };
  }, [form, draft, onTyped]);
}
