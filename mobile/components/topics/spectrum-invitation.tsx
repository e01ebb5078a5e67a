import { POSITIONS, spectrumPath, type Topic, WORDING } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EndLabels } from '@/components/positions/end-labels';
import { GradientTrack } from '@/components/positions/gradient-track';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER, ICON_SIZE, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { haptics } from '@/lib/platform/haptics';
import { useTopicProgress } from '@/stores/topics/reading-progress';

/** Below the facts: a bar that ticks each opinion once read, and the spectrum's button. */
export function SpectrumInvitation({ topic }: { topic: Topic }): ReactNode {
  const styles = useStyles();
  const { read } = useTopicProgress(topic);

  function open(): void {
    haptics.tap();
    router.push(spectrumPath(topic.id));
  }

  return (
    <View style={styles.invitation}>
      <Text variant="cardTitle" heading={2}>
        {WORDING.fourOpinions}
      </Text>
      <View aria-hidden style={styles.bar}>
        <View style={styles.track}>
          <GradientTrack />
        </View>
        {POSITIONS.map((position) => (
          <View key={position} style={styles.stop}>
            {read.includes(position) && <Icon source="check" size="sm" color="accent" />}
          </View>
        ))}
      </View>
      <EndLabels ends={topic} />
      <Button
        label={WORDING.spectrum}
        icon="arrowRight"
        iconAfter
        onPress={open}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  invitation: { gap: SPACE.xs, marginTop: SPACE.xl },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    marginTop: SPACE.xs,
  },
  track: { position: 'absolute', left: 0, right: 0 },
  stop: {
    width: ICON_SIZE.lg,
    height: ICON_SIZE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  button: { marginTop: SPACE.sm },
}));
