import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type NewTopicPillProps = { shown: boolean; onPress: () => void };

const LARGEST_LABEL_SCALE = 1.3;

/** Takes the end of the chip row, where its arrival neither moves nor covers the topic. */
export function NewTopicPill({ shown, onPress }: NewTopicPillProps): ReactNode {
  const styles = useStyles();
  return (
    <LiveRegion message={shown ? 'New topic' : ''}>
      {shown && (
        <Touchable label="New topic" onPress={onPress} style={styles.target}>
          <View style={styles.pill}>
            <Icon source="arrowLeft" size="sm" color="onAccent" />
            <Text variant="hintStrong" color="onAccent" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
              New topic
            </Text>
          </View>
        </Touchable>
      )}
    </LiveRegion>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { marginStart: SPACE.xs, marginEnd: GUTTER, borderRadius: RADIUS.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
