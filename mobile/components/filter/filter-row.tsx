import { type Category, categoryLabel, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { GUTTER, SPACE } from '@/constants/scales';
import { haptics } from '@/lib/platform/haptics';
import { chooseFilter, useFilter } from '@/stores/filter/filter';

import { CATEGORY_GLYPHS } from './category-glyphs';
import { FilterSheet } from './filter-sheet';

/** Shows what is selected. Every chip opens the sheet. */
export function FilterRow({ onApplied }: { onApplied: () => void }): ReactNode {
  const filter = useFilter();
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);

  function apply(categories: Category[]): void {
    haptics.tap();
    setOpen(false);
    onApplied();
    chooseFilter(categories);
  }

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label="Categories shown"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <Chip label={WORDING.filter} icon="filter" onPress={open} />
        {filter.length === 0 && <Chip label={WORDING.allTopics} onPress={open} />}
        {filter.map((category) => (
          <Chip
            key={category}
            label={categoryLabel(category)}
            icon={CATEGORY_GLYPHS[category]}
            selected
            onPress={open}
          />
        ))}
      </ScrollView>
      {isOpen && <FilterSheet applied={filter} onApply={apply} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  chips: { gap: SPACE.sm, paddingHorizontal: GUTTER },
});
