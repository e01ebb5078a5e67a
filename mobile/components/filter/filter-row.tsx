import { CATEGORIES, type Category, categoryLabel, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { BORDER, GUTTER, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';
import { haptics } from '@/lib/platform/haptics';
import { chooseFilter, useFilter } from '@/stores/filter/filter';

import { FilterSheet } from './filter-sheet';

const CHOSEN_INSET = 64;

/** Brings a chip into view, with the edge of the one before it. */
function showChip(row: ScrollView | null, offset = 0): void {
  row?.scrollTo({ x: Math.max(0, offset - CHOSEN_INSET), animated: false });
}

/** One tap shows one category. The first chip opens the sheet, which takes several. */
export function FilterRow({ onApplied }: { onApplied?: () => void }): ReactNode {
  const styles = useStyles();
  const filter = useFilter();
  const [isOpen, setOpen] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const { isRoomy } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Category, number>());

  const [firstChosen] = filter;
  useEffect(() => {
    showChip(scrollRef.current, firstChosen && offsets.current.get(firstChosen));
  }, [firstChosen]);

  function apply(categories: Category[]): void {
    haptics.tap();
    setOpen(false);
    onApplied?.();
    chooseFilter(categories);
  }

  const shown = filter.map(categoryLabel).join(', ') || WORDING.allTopics;
  return (
    <>
      <View role="toolbar" aria-label={`Categories shown: ${shown}`} style={styles.row}>
        <Chip label={WORDING.filter} icon="filter" onPress={() => setOpen(true)} />
        <View style={styles.divider} />
        <ScrollView
          ref={scrollRef}
          horizontal
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x > 0)}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <Chip
            label={WORDING.allTopics}
            selected={filter.length === 0}
            onPress={() => apply([])}
          />
          {CATEGORIES.map((category) => (
            <View
              key={category}
              onLayout={({ nativeEvent: { layout } }) => {
                offsets.current.set(category, layout.x);
                if (category === firstChosen) showChip(scrollRef.current, layout.x);
              }}
            >
              <Chip
                label={categoryLabel(category)}
                selected={filter.includes(category)}
                onPress={() =>
                  apply(
                    filter.includes(category)
                      ? filter.filter((other) => other !== category)
                      : [category],
                  )
                }
              />
            </View>
          ))}
        </ScrollView>
        {/* A mouse cannot drag the row. */}
        {isRoomy && (
          <IconButton
            icon={isScrolled ? 'chevronLeft' : 'chevronRight'}
            label="Other categories"
            color="muted"
            onPress={() =>
              isScrolled ? scrollRef.current?.scrollTo({ x: 0 }) : scrollRef.current?.scrollToEnd()
            }
          />
        )}
      </View>
      {isOpen && <FilterSheet applied={filter} onApply={apply} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
  },
  divider: {
    alignSelf: 'stretch',
    width: BORDER.thin,
    marginStart: SPACE.sm,
    backgroundColor: colors.hairline,
  },
  chips: { gap: SPACE.sm, paddingStart: SPACE.sm, paddingEnd: GUTTER },
}));
