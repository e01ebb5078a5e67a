import { POSITIONS, type ReaderRange } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatCount } from '@/components/reactions/tally-words';
import { positionColor } from '@/components/positions/gradient-track';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

const RING = { size: 104, radius: 46, stroke: 10, gap: 16 };
const CENTRE = RING.size / 2;
const QUARTER = (Math.PI * RING.radius) / 2;

/** A ring of four arcs, one for each position, around the count. */
function Ring({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  const size = RING.size * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING.size} ${RING.size}`}>
          {POSITIONS.map((position) => (
            <Circle
              key={position}
              cx={CENTRE}
              cy={CENTRE}
              r={RING.radius}
              fill="none"
              stroke={colors[count > 0 ? positionColor(position) : 'cardBorder']}
              strokeWidth={RING.stroke}
              strokeLinecap="round"
              strokeDasharray={[QUARTER - RING.gap, 3 * QUARTER + RING.gap]}
              strokeDashoffset={-(position * QUARTER + RING.gap / 2)}
            />
          ))}
        </Svg>
      </View>
      <Text variant={count < 1000 ? 'pageTitle' : 'cardTitle'}>{count}</Text>
    </View>
  );
}

export function AllFourSides({ range }: { range: ReaderRange }): ReactNode {
  const { debatesCompleted, debatesStarted } = range;
  return (
    <Card accessible testID="all-four-sides" style={styles.card}>
      <Ring count={debatesCompleted} />
      <View style={styles.words}>
        <Text variant="cardTitle">
          {`${debatesCompleted === 1 ? 'debate' : 'debates'} taken in from all four sides`}
        </Text>
        <Text variant="hint" color="muted">
          {`Out of ${formatCount(debatesStarted)} you began.`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.lg },
  ring: { alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: RING.size, minWidth: 'auto', gap: SPACE.xs },
});
