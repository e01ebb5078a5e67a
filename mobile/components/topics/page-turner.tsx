import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { OPACITY, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';

type PageTurnerProps = {
  index: number;
  lastIndex: number;
  /** How many topics there are, loaded or not. */
  total: number;
  onTurn: (index: number) => void;
};

/** Narrower than this, the count would crowd out the app's name. */
const COUNT_NEEDS_WIDTH = 360;
const LARGEST_COUNT_SCALE = 1.2;

/** Arrows for whoever cannot swipe. At an end one dims but keeps the focus, which disabling would drop. */
export function PageTurner({ index, lastIndex, total, onTurn }: PageTurnerProps): ReactNode {
  const { columnWidth, isRoomy } = useLayout();
  const isFirst = index === 0;
  const isLast = index === lastIndex;
  return (
    <View style={[styles.row, isRoomy && styles.roomy]}>
      <IconButton
        tinted={isRoomy}
        icon="chevronLeft"
        label="Newer topic"
        onPress={() => !isFirst && onTurn(index - 1)}
        style={isFirst && styles.atEnd}
      />
      <Text
        variant="hintStrong"
        color="muted"
        aria-live="polite"
        maxFontSizeMultiplier={LARGEST_COUNT_SCALE}
        style={[styles.count, columnWidth < COUNT_NEEDS_WIDTH && styles.spokenOnly]}
      >
        {isLast ? 'End' : `${index + 1} of ${total}`}
      </Text>
      <IconButton
        tinted={isRoomy}
        icon="chevronRight"
        label="Older topic"
        onPress={() => !isLast && onTurn(index + 1)}
        style={isLast && styles.atEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  roomy: { gap: SPACE.md, paddingEnd: SPACE.md },
  atEnd: { opacity: OPACITY.disabled },
  count: { fontVariant: ['tabular-nums'] },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
