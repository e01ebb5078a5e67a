import { type Position, POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientTrack, positionColor } from '@/components/positions/gradient-track';
import { GlyphView } from '@/components/ui/glyph-view';
import { GLYPHS } from '@/constants/glyphs';
import { BORDER, ICON_SIZE, RADIUS, SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';
import type { TopicProgress } from '@/stores/topics/reading-progress';

/** Null for a topic that the reader has not begun. */
export function progressLabel({ seen, read }: TopicProgress): string | null {
  if (read.length > 0) return `${read.length} of ${POSITIONS.length} read`;
  return seen ? 'Facts read' : null;
}

/** A small spectrum that ticks each opinion once read. `progressLabel` says the same in words. */
export function ProgressTrack({ read }: { read: Position[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.stops}>
      <View style={styles.track}>
        <GradientTrack size={SPACE.xs} />
      </View>
      {POSITIONS.map((position) => {
        const isRead = read.includes(position);
        const borderColor = colors[positionColor(position)];
        const backgroundColor = isRead ? borderColor : colors.canvas;
        return (
          <View key={position} style={[styles.stop, { borderColor, backgroundColor }]}>
            {isRead && <GlyphView glyph={GLYPHS.check} size={SPACE.md} tint={colors.canvas} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { position: 'absolute', left: SPACE.xs, right: SPACE.xs },
  stop: {
    width: ICON_SIZE.sm,
    height: ICON_SIZE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thick,
  },
});
