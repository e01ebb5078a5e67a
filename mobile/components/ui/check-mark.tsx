import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER, ICON_SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from './icon';

/** The box of a checkbox whose whole row takes the tap. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon source="check" size="sm" color="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: ICON_SIZE.lg,
    height: ICON_SIZE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.sm,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
