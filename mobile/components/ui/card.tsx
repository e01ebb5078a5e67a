import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER.thin,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
