import {
  CATEGORIES,
  canonicalFilter,
  type Category,
  categoryLabel,
  WORDING,
} from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { CATEGORY_GLYPHS } from '@/constants/category-glyphs';
import { SPACE } from '@/constants/scales';
import { useOverview } from '@/hooks/topics/topics';
import { haptics } from '@/lib/platform/haptics';
import { countInFilter } from '@/lib/topics/topic-lists';

import { FilterOption } from './filter-option';

type FilterSheetProps = {
  applied: Category[];
  onApply: (categories: Category[]) => void;
  onClose: () => void;
};

/** Mount it to open it. Nothing changes until Apply. */
export function FilterSheet({ applied, onApply, onClose }: FilterSheetProps): ReactNode {
  const [chosen, setChosen] = useState(applied);
  const counts = useOverview()?.counts;

  function choose(categories: Category[]): void {
    haptics.tick();
    setChosen(canonicalFilter(categories));
  }

  return (
    <Sheet
      visible
      title="Filter topics"
      onClose={onClose}
      footer={<Button label="Apply" onPress={() => onApply(chosen)} />}
    >
      <View role="group" aria-label="Categories" style={styles.options}>
        <FilterOption
          label={WORDING.allTopics}
          icon="topics"
          count={counts && countInFilter(counts, [])}
          checked={chosen.length === 0}
          onPress={() => choose([])}
        />
        {CATEGORIES.map((category) => {
          const checked = chosen.includes(category);
          const others = chosen.filter((other) => other !== category);
          return (
            <FilterOption
              key={category}
              label={categoryLabel(category)}
              icon={CATEGORY_GLYPHS[category]}
              count={counts?.[category]}
              checked={checked}
              onPress={() => choose(checked ? others : [...others, category])}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm } });
