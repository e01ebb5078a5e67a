import { endLabels, type Ends } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, OPACITY, RADIUS, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';
import { LAST_STOP, nearestStop } from '@/lib/spectrum/stops';

import { PLACEMENT_TITLE, PlacementSheet } from './placement-sheet';
import { type SliderProps, SpectrumSlider } from './spectrum-slider';

/** The slider, with its end labels and the link that explains placement. */
export function SpectrumBar(props: Omit<SliderProps, 'width'>): ReactNode {
  const { stop, ends, onChange } = props;
  const styles = useStyles();
  const width = useLayout().columnWidth - 2 * GUTTER;
  const [isExplaining, setExplaining] = useState(false);
  const step = (by: number) => () => onChange(nearestStop(stop + by));
  // Named ends need the room that the link's words would take.
  const hasNamedEnds = Boolean(ends.leftLabel);

  return (
    <View>
      <SpectrumSlider {...props} width={width} />
      <View style={styles.row}>
        <EndButton side="left" ends={ends} isReached={stop === 0} onPress={step(-1)} />
        <Touchable label={PLACEMENT_TITLE} onPress={() => setExplaining(true)} style={styles.why}>
          <Icon source="info" size={hasNamedEnds ? 'md' : 'sm'} color="muted" />
          {!hasNamedEnds && (
            <Text variant="chip" color="muted">
              {PLACEMENT_TITLE}
            </Text>
          )}
        </Touchable>
        <EndButton side="right" ends={ends} isReached={stop === LAST_STOP} onPress={step(1)} />
      </View>
      <PlacementSheet visible={isExplaining} ends={ends} onClose={() => setExplaining(false)} />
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
  const styles = useStyles();
  const { icon, color, direction } = SIDES[side];
  const name = endLabels(ends)[side];
  return (
    <Touchable
      label={ends.leftLabel ? `Further ${side}, towards ${name}` : `Further ${side}`}
      onPress={onPress}
      style={[styles.end, { flexDirection: direction }]}
    >
      <View style={[styles.disc, isReached && styles.reached]}>
        <Icon source={icon} color={color} />
      </View>
      <Text variant="hintStrong" color={color} style={{ textAlign: side }}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACE.xs },
  end: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.xs },
  disc: { padding: SPACE.xxs, borderRadius: RADIUS.round, backgroundColor: colors.card },
  reached: { opacity: OPACITY.disabled },
  why: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '56%' },
}));
