import type { Article } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { ArticlePicker, type Search, TicksBar } from '@/components/editor/articles/article-picker';
import { useTicks } from '@/components/editor/articles/use-ticks';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FormSheet } from './form-sheet';

type SuggestionsSheetProps = Search & {
  most: number;
  onPick: (articles: Article[]) => void;
  onClose: () => void;
};

export function SuggestionsSheet(props: SuggestionsSheetProps): ReactNode {
  const { most, onPick, onClose, ...search } = props;
  const slots = useFormContext<DraftValues>().getValues('opinions');
  const ticks = useTicks(
    most,
    slots.map(({ url }) => url),
  );

  return (
    <FormSheet
      title="Suggested articles"
      onClose={onClose}
      footer={<TicksBar ticks={ticks} label="Use ticked" onPick={onPick} />}
    >
      <ArticlePicker ticks={ticks} {...search} />
    </FormSheet>
  );
}
