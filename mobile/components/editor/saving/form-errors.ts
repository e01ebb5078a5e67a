import type { FieldErrors } from '@opinion-spectrum/contract';
import type { Path, UseFormReturn } from 'react-hook-form';

import { fieldPaths } from '@/lib/editor/draft-fields';
import { draftProblems } from '@/lib/editor/draft-problems';
import type { DraftValues } from '@/lib/editor/draft-values';

export type DraftForm = UseFormReturn<DraftValues>;
export type FieldPath = Path<DraftValues>;

/** Why an action stopped, and the first invalid field, if there is one. */
export type Failure = { message: string; firstPath?: FieldPath };

function pathsOf(form: DraftForm): FieldPath[] {
  return fieldPaths(form.getValues()) as FieldPath[];
}

/** Puts each message at its field. Those about a whole list go into the summary. */
export function showProblems(form: DraftForm, problems: FieldErrors): Failure {
  const paths = pathsOf(form).filter((path) => path in problems);
  for (const path of paths) form.setError(path, { message: problems[path] });

  const sentences = Object.entries(problems)
    .filter(([path]) => !paths.includes(path as FieldPath))
    .map(([, message]) => message);
  if (paths.length === 1) sentences.unshift('One field needs attention.');
  if (paths.length > 1) sentences.unshift(`${paths.length} fields need attention.`);
  return { message: sentences.join(' '), firstPath: paths[0] };
}

/** Fixing one field can clear another's error, as with two opinions at one position. */
export async function clearFixedErrors(form: DraftForm): Promise<void> {
  const refused = pathsOf(form).filter((path) => form.getFieldState(path).invalid);
  if (refused.length === 0) return;
  const problems = await draftProblems(form.getValues(), true);
  for (const path of refused) {
    if (form.getFieldState(path).error?.message !== problems[path]) form.clearErrors(path);
  }
}
