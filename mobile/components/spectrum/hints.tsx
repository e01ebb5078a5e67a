import { endLabels, type Ends, type Position } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/use-theme';

type Side = 'left' | 'right';

/** One swipe against an end. Each is a new object, which starts the hint's time afresh. */
export type Bump = { step: number };

const END_HINT_MS = 4000;

function swipeAdvice(side: Side, ends: Ends): string {
  return ends.leftLabel
    ? `Swipe ${side} towards “${endLabels(ends)[side]}”`
    : `Swipe ${side} to go further ${side}`;
}

function Pill({ side, words }: { side: Side; words: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {side === 'left' && <Icon source="arrowLeft" color="canvas" />}
      <Text variant="hintStrong" color="canvas" centered>
        {words}
      </Text>
      {side === 'right' && <Icon source="arrowRight" color="canvas" />}
    </View>
  );
}

/** For a first visit, because the deck turns the opposite way to an ordinary pager. */
export function SwipeHint({ position, ends }: { position: Position; ends: Ends }): ReactNode {
  const styles = useStyles();
  const side = position === 4 ? 'left' : 'right';
  return (
    <View style={styles.below}>
      <Pill side={side} words={swipeAdvice(side, ends)} />
    </View>
  );
}

type EndHintProps = { bump: Bump | null; onDone: () => void };

/** Floats over the deck for a moment, and points back the other way. */
export function EndHint({ bump, onDone }: EndHintProps): ReactNode {
  const styles = useStyles();
  const side = bump && bump.step > 0 ? 'left' : 'right';
  const words = `This is the ${side === 'left' ? 'right' : 'left'} end. Swipe ${side} for the others.`;
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (!bump) return;
    AccessibilityInfo.announceForAccessibility(words);
    const timer = setTimeout(() => finish(), END_HINT_MS);
    return () => clearTimeout(timer);
  }, [bump, words]);

  return (
    <View role="status" style={styles.over}>
      {bump && <Pill side={side} words={words} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.ink,
  },
  below: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  over: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.xl,
    right: SPACE.xl,
    pointerEvents: 'none',
  },
}));
