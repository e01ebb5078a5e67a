import { spectrumPath, type Topic, WORDING } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { haptics } from '@/lib/platform/haptics';
import { useTopicProgress } from '@/stores/topics/reading-progress';

import { progressLabel, ProgressTrack } from './progress-track';

const LARGEST_LABEL_SCALE = 1.3;

/** Pinned below a topic: the way to its spectrum, with the reader's progress along it. */
export function SpectrumButton({
  topic,
  isInFront,
}: {
  topic: Topic;
  isInFront: boolean;
}): ReactNode {
  const styles = useStyles();
  const progress = useTopicProgress(topic);
  // "Facts read" waits for the reader's next visit, since they may still be reading.
  const [wasSeen, setWasSeen] = useState(progress.seen);
  if (progress.seen && !wasSeen && !isInFront) setWasSeen(true);
  const status = progressLabel({ ...progress, seen: wasSeen }) ?? WORDING.hearAllSides;

  function open(): void {
    haptics.tap();
    router.push(spectrumPath(topic.id));
  }

  return (
    <View style={styles.frame}>
      {/* The button lies under the words, so that the progress is read as text and its name stays short. */}
      <Touchable label={WORDING.spectrum} onPress={open} style={styles.button} />
      <View style={styles.words}>
        <Text
          aria-hidden
          variant="button"
          color="onAccent"
          maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        >
          {WORDING.spectrum}
        </Text>
        <View style={styles.status}>
          <Text variant="hint" color="onAccent" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {status}
          </Text>
          <Icon source="arrowRight" size="sm" color="onAccent" />
        </View>
      </View>
      <View style={styles.well}>
        <ProgressTrack read={progress.read} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.header,
    marginHorizontal: GUTTER,
    marginVertical: SPACE.sm,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  button: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, pointerEvents: 'none' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  well: {
    width: '42%',
    pointerEvents: 'none',
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.canvas,
  },
}));
