import type { EditorTopic, FieldErrors } from '@opinion-spectrum/contract';
import { publishingProblems, tidyDraft } from '@opinion-spectrum/contract/rules';

import { loadSchemas } from '@/lib/ui/forms';
import type { DraftValues } from './draft-values';

/** What the server would refuse, by its own schema and rules. Empty when there is nothing. */
export async function draftProblems(
  values: DraftValues,
  mustBeComplete: boolean,
  stored?: EditorTopic | null,
): Promise<FieldErrors> {
  // Offline, the schemas may not load. The server checks the same rules.
  const schemas = await loadSchemas().catch(() => null);
  if (!schemas) return {};
  const parsed = schemas.draftSchema.safeParse(values);
  const gaps = mustBeComplete ? publishingProblems(tidyDraft(values), stored) : null;
  return { ...gaps, ...(parsed.error && schemas.fieldErrors(parsed.error)) };
}
