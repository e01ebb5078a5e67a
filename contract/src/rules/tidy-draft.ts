import type { CleanDraft } from '../schemas';
import { tidyLine } from '../text/tidy';
import { TIDY_FIELD } from '../text/tidy-fields';

function tidyValue(value: unknown, field: string): unknown {
  const tidiers: Partial<Record<string, typeof tidyLine>> = TIDY_FIELD;
  if (typeof value === 'string') return (tidiers[field] ?? tidyLine)(value);
  if (Array.isArray(value)) return value.map((item) => tidyValue(item, field));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [key, tidyValue(inner, key)]),
  );
}

/** The draft as the server would store it, even while a text is too long to be stored. */
export function tidyDraft<Draft extends CleanDraft>(draft: Draft): Draft {
  return tidyValue(draft, '') as Draft;
}
