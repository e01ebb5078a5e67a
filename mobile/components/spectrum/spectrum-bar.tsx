import { endLabels, type Ends } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, OPACITY, SPACE } from '@/constants/scales';
import { LARGEST_HEADER_SCALE } from '@/constants/type';
import { useLayout } from '@/hooks/ui/use-layout';
import { LAST_STOP, nearestStop } from '@/lib/spectrum/stops';

import { type SliderProps, SpectrumSlider } from './spectrum-slider';

/** The slider and its two ends: below it, or beside it where height is scarce. */
export function SpectrumBar(props: Omit<SliderProps, 'width'>): ReactNode {
  const { stop, ends, onChange } = props;
  const { columnWidth, isShort, isSideways, hasLargeText } = useLayout();
  const step = (by: number) => () => onChange(nearestStop(stop + by));
  const left = <EndButton side="left" ends={ends} isReached={stop === 0} onPress={step(-1)} />;
  const right = (
    <EndButton side="right" ends={ends} isReached={stop === LAST_STOP} onPress={step(1)} />
  );

  if (isSideways || (isShort && !hasLargeText && !ends.leftLabel)) {
    const width = isSideways ? columnWidth / 2 : columnWidth;
    return (
      <View style={[styles.row, { width }]}>
        {left}
        <SpectrumSlider {...props} width={width * (ends.leftLabel ? 0.4 : 0.54)} />
        {right}
      </View>
    );
  }
  return (
    <View style={styles.stacked}>
      <SpectrumSlider {...props} width={columnWidth - 2 * GUTTER} />
      <View style={[styles.row, styles.below]}>
        {left}
        {right}
      </View>
    </View>
  );
}

type EndButtonProps = {
  side: 'left' | 'right';
  ends: Ends;
  isReached: boolean;
  onPress: () => void;
};

const SIDES = {
  left: { icon: 'chevronLeft', color: 'position1', direction: 'row' },
  right: { icon: 'chevronRight', color: 'position4', direction: 'row-reverse' },
} as const;

/** An end's name is also the arrow towards it. There it dims, but keeps the keyboard's focus. */
function EndButton({ side, ends, isReached, onPress }: EndButtonProps): ReactNode {
  const { icon, color, direction } = SIDES[side];
  const name = endLabels(ends)[side];
  return (
    <Touchable
      label={ends.leftLabel ? `Further ${side}, towards ${name}` : `Further ${side}`}
      onPress={onPress}
      style={[styles.end, { flexDirection: direction }]}
    >
      <View style={isReached && styles.reached}>
        <Icon source={icon} size="sm" color={color} />
      </View>
      <Text
        variant="hintStrong"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={LARGEST_HEADER_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
  stacked: { alignItems: 'center' },
  // The slider's target and the ends' overlap where neither draws anything.
  below: { alignSelf: 'stretch', marginTop: -SPACE.md },
  // A long name takes the room that a short one leaves.
  end: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'flex-start' },
  reached: { opacity: OPACITY.disabled },
});
