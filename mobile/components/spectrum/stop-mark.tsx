import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

export const STOP_WORDS = { unread: 'Not read yet', read: 'Read', reacted: 'Reacted to' } as const;

export type StopState = keyof typeof STOP_WORDS;

/** Drawn on the track: a ring, which fills once the opinion is read, then becomes a tick. */
export function StopMark({ state }: { state: StopState }): ReactNode {
  const styles = useStyles();
  if (state === 'reacted') return <Icon source="check" size="sm" color="canvas" />;
  return <View style={[styles.ring, state === 'read' && styles.filled]} />;
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: BORDER.control,
    borderColor: colors.canvas,
  },
  filled: { backgroundColor: colors.canvas },
}));
