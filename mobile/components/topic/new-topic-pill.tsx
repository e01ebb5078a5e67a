import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/use-theme';

/** Floats over the pager, so that its arrival moves nothing. */
export function NewTopicPill({
  shown,
  onPress,
}: {
  shown: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.perch}>
      {shown && (
        <Touchable label="New topic" onPress={onPress} style={styles.pill}>
          <Icon source="arrowLeft" color="onAccent" />
          <Text variant="button" color="onAccent">
            New topic
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  perch: { position: 'absolute', top: SPACE.xs, alignSelf: 'center', zIndex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thick,
    borderColor: colors.canvas,
    backgroundColor: colors.accent,
  },
}));
