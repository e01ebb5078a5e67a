import type { Comparison } from '@opinion-spectrum/contract';
import { changedFields } from '@opinion-spectrum/contract/rules';

import { correctionPrompt } from '@/components/editor/corrections/correction-prompt';
import { settlePrompt } from '@/components/editor/review/settle-prompt';
import { draftValues, hasSameContent } from '@/lib/editor/draft-values';
import { positionAt } from '@/lib/spectrum/stops';

import type { Editing } from './save-steps';

function unsavedFields({ draft }: Editing): string[] {
  return changedFields(draftValues(draft.base), draft.values);
}

export function isReordered(editing: Editing): boolean {
  return unsavedFields(editing).some((path) => path.endsWith('.position'));
}

/** Leaves the order that the author chooses in the form. False if they backed out. */
export async function askWhichOrder(editing: Editing, comparison: Comparison): Promise<boolean> {
  const { form, draft, ask } = editing;
  const side = await ask(settlePrompt(comparison, draft.values, isReordered(editing)));
  if (side !== 'theirs') return side !== null;
  for (const { id, key } of comparison.arguments) {
    const slot = draft.values.opinions.findIndex((opinion) => opinion.id === id);
    const position = positionAt(comparison.reviewerOrder.indexOf(key));
    if (slot >= 0) form.setValue(`opinions.${slot}.position`, position);
  }
  return true;
}

/**
 * Asks for a note if readers may have seen the facts or opinions that change. What is typed goes
 * into the form, so that closing the sheet loses nothing. False if the editor backed out.
 */
export async function askForCorrection(editing: Editing, isWanted = false): Promise<boolean> {
  const { form, draft, ask } = editing;
  if (!draft.base?.wasLive) return true;
  const newestNote = draft.base.correction;
  const changes = unsavedFields(editing).filter(
    (path) => /^(facts|opinions)/.test(path) && !path.endsWith('.paywalled'),
  );
  const { correction } = draft.values;
  const typedNote = hasSameContent(correction, newestNote) ? '' : correction;
  if (changes.length === 0 && !typedNote && !isWanted) return true;

  const onType = (note: string): void =>
    form.setValue('correction', note.trim() ? note : (newestNote ?? ''));
  const answer = await ask(correctionPrompt({ changes, newestNote, typedNote, onType }));
  if (answer === 'none') onType('');
  return answer !== null;
}
