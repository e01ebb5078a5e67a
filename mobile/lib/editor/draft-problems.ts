import type { FieldErrors } from '@opinion-spectrum/contract';
import { publishingProblems } from '@opinion-spectrum/contract/rules';

import { loadSchemas } from '@/lib/ui/forms';
import type { DraftValues } from './draft-values';

function trimmed(values: DraftValues): DraftValues {
  return JSON.parse(JSON.stringify(values), (_key, value: unknown) =>
    typeof value === 'string' ? value.trim() : value,
  ) as DraftValues;
}

/** What the server would refuse, by its own schema and rules. Empty when there is nothing. */
export async function draftProblems(
  values: DraftValues,
  mustBeComplete: boolean,
): Promise<FieldErrors> {
  // Offline, the schemas may not load. The server checks the same rules.
  const schemas = await loadSchemas().catch(() => null);
  if (!schemas) return {};
  const parsed = schemas.draftSchema.safeParse(values);
  const gaps = mustBeComplete ? publishingProblems(parsed.data ?? trimmed(values)) : null;
  return { ...gaps, ...(parsed.error && schemas.fieldErrors(parsed.error)) };
}
