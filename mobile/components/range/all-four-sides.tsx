import { POSITIONS, type ReaderRange } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatCount } from '@/components/reactions/tally-words';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

import { Timeline } from './timeline';

const RING = { size: 88, radius: 40, stroke: 8, gap: 14, largestTextScale: 1.3 };
const CENTRE = RING.size / 2;
const QUARTER = (Math.PI * RING.radius) / 2;

/** A ring of four arcs, one for each position, around the count. */
function Ring({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  const { size } = RING;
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
              stroke={colors[count > 0 ? 'accent' : 'cardBorder']}
              strokeWidth={RING.stroke}
              strokeLinecap="round"
              strokeDasharray={[QUARTER - RING.gap, 3 * QUARTER + RING.gap]}
              strokeDashoffset={-(position * QUARTER + RING.gap / 2)}
            />
          ))}
        </Svg>
      </View>
      <Text
        variant={count < 100 ? 'pageTitle' : 'cardTitle'}
        maxFontSizeMultiplier={RING.largestTextScale}
      >
        {count}
      </Text>
    </View>
  );
}

export function AllFourSides({ range }: { range: ReaderRange }): ReactNode {
  const { debatesCompleted, debatesStarted } = range;
  return (
    <Card>
      <View accessible testID="all-four-sides" style={styles.total}>
        <Ring count={debatesCompleted} />
        <View style={styles.words}>
          <Text variant="cardTitle">
            {`${debatesCompleted === 1 ? 'debate' : 'debates'} taken in from all four sides`}
          </Text>
          <Text variant="hint" color="muted">
            {`Out of ${formatCount(debatesStarted)} you began.`}
          </Text>
        </View>
      </View>
      {/* A range that release 0.1.0 saved on the device has no dates. */}
      {range.recent && <Timeline debates={range.recent} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.lg },
  ring: { alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: RING.size, minWidth: 'auto', gap: SPACE.xs },
});
