import type { Ends, Position } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, SPACE } from '@/constants/scales';
import { LARGEST_HEADER_SCALE } from '@/constants/type';
import { themedStyles } from '@/hooks/ui/use-theme';

/** One swipe against an end. Each is a new object, which starts the hint's time afresh. */
export type Bump = { at: Position };

type SwipeHintProps = {
  position: Position;
  ends: Ends;
  /** The deck turns the opposite way to an ordinary pager, so a newcomer is told from the start. */
  isNewcomer: boolean;
  bump: Bump | null;
  onBumpOver: () => void;
};

const BUMP_MS = 4000;

/** Says which way to swipe: under the deck for a newcomer, and over it for a moment at an end. */
export function SwipeHint(props: SwipeHintProps): ReactNode {
  const { position, ends, isNewcomer, bump } = props;
  const styles = useStyles();
  const [side, otherSide] =
    position === 4 ? (['left', 'right'] as const) : (['right', 'left'] as const);
  const atEnd = `No further ${otherSide}. Swipe ${side}.`;
  const advice = ends.leftLabel
    ? `Swipe ${side} for another view`
    : `Swipe ${side} to go further ${side}`;
  const onBumpOver = useEffectEvent(props.onBumpOver);

  useEffect(() => {
    if (!bump) return;
    AccessibilityInfo.announceForAccessibility(atEnd);
    const timer = setTimeout(() => onBumpOver(), BUMP_MS);
    return () => clearTimeout(timer);
  }, [bump, atEnd]);

  return (
    <View role="status" style={[styles.place, !isNewcomer && styles.floating]}>
      {(bump || isNewcomer) && (
        <View style={styles.pill}>
          {side === 'left' && <Icon source="arrowLeft" size="sm" color="canvas" />}
          <Text
            variant="hintStrong"
            color="canvas"
            centered
            maxFontSizeMultiplier={LARGEST_HEADER_SCALE}
          >
            {bump ? atEnd : advice}
          </Text>
          {side === 'right' && <Icon source="arrowRight" size="sm" color="canvas" />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm, pointerEvents: 'none' },
  floating: { position: 'absolute', bottom: SPACE.md, width: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.ink,
  },
}));
