import { type ArticleDetails, siteOf } from '@opinion-spectrum/contract';
import { tidyLink } from '@opinion-spectrum/contract/rules';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useArticleLookup } from '@/hooks/editor/articles';
import { errorMessage, hasStatus } from '@/lib/api/api-error';
import type { DraftValues } from '@/lib/editor/draft-values';

export type LinkLookup = {
  onEdit: (text: string, before: string) => void;
  onBlur: () => void;
  status: string | null;
  hasFailed: boolean;
};

const FILLED_FIELDS = ['headline', 'publication', 'byline'] as const;

/** True if one character was added or removed. */
function isKeystroke(one: string, other: string): boolean {
  return Math.abs(one.length - other.length) === 1;
}

/** Fills a slot from its link: at once if that is pasted, and on leaving the field if it is typed. */
export function useLinkLookup(index: number): LinkLookup {
  const { control, getValues, setValue } = useFormContext<DraftValues>();
  const slot = `opinions.${index}` as const;
  const link = tidyLink(useWatch({ control, name: `${slot}.url` }) ?? '');
  const { mutate, variables, isPending, error, data } = useArticleLookup();
  const isTyping = useRef(false);
  /** What an earlier link filled in, which the next may replace unless the editor has changed it. */
  const filled = useRef<Partial<ArticleDetails>>({});

  function fill(asked: string, found: ArticleDetails): void {
    if (tidyLink(getValues(`${slot}.url`) ?? '') !== asked) return;
    for (const field of FILLED_FIELDS) {
      const text = getValues(`${slot}.${field}`);
      if (text.trim() && text !== filled.current[field]) continue;
      filled.current[field] = found[field] ?? '';
      setValue(`${slot}.${field}`, found[field] ?? '');
    }
    if (getValues(`${slot}.paywalled`) === (filled.current.paywalled ?? false)) {
      filled.current.paywalled = found.paywalled;
      setValue(`${slot}.paywalled`, found.paywalled);
    }
  }

  function lookUp(): void {
    isTyping.current = false;
    const asked = tidyLink(getValues(`${slot}.url`));
    if (siteOf(asked)) mutate(asked, { onSuccess: (found) => fill(asked, found) });
  }

  function status(): string | null {
    if (variables !== link) return null;
    if (isPending) return 'Looking up this link…';
    if (data) return `Found “${data.headline}”.`;
    const cause = (hasStatus(error, 422) && error.fields.url) || errorMessage(error);
    return `Nothing was filled in. ${cause}`;
  }

  return {
    onEdit(text, before) {
      if (isKeystroke(text, before)) isTyping.current = true;
      else lookUp();
    },
    onBlur() {
      if (isTyping.current) lookUp();
    },
    status: status(),
    hasFailed: error !== null,
  };
}
