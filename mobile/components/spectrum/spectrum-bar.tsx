import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/use-layout';
import { LAST_STOP } from '@/lib/stops';

import { EndLabels } from './end-labels';
import { PLACEMENT_TITLE, PlacementSheet } from './placement-sheet';
import { type SliderProps, SpectrumSlider } from './spectrum-slider';
import { StepButton } from './step-button';

const GAP = SPACE.sm;

/** The slider between its two arrows, over the ends' names and the way to their explanation. */
export function SpectrumBar(props: Omit<SliderProps, 'width'>): ReactNode {
  const { stop, ends, onChange } = props;
  const width = useLayout().columnWidth - 2 * (GUTTER + SIZE.target + GAP);
  const [isExplaining, setExplaining] = useState(false);
  const onStep = (step: number): void => onChange(stop + step);
  // Named ends need the room that the link's words would take.
  const hasNamedEnds = Boolean(ends.leftLabel);

  return (
    <View>
      <View style={styles.row}>
        <StepButton step={-1} label="Further left" isAtEnd={stop === 0} onStep={onStep} />
        <SpectrumSlider {...props} width={width} />
        <StepButton step={1} label="Further right" isAtEnd={stop === LAST_STOP} onStep={onStep} />
      </View>
      <EndLabels ends={ends}>
        <Touchable label={PLACEMENT_TITLE} onPress={() => setExplaining(true)} style={styles.why}>
          <Icon source="info" size={hasNamedEnds ? 'md' : 'sm'} color="muted" />
          {!hasNamedEnds && (
            <Text variant="hint" color="muted">
              {PLACEMENT_TITLE}
            </Text>
          )}
        </Touchable>
      </EndLabels>
      <PlacementSheet visible={isExplaining} ends={ends} onClose={() => setExplaining(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  why: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '55%' },
});
