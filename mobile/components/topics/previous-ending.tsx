import { type Topic, topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, GUTTER, SPACE } from '@/constants/scales';
import { usePreviousEnding } from '@/hooks/topics/use-previous-ending';
import { useToday } from '@/hooks/topics/use-today';
import { themedStyles } from '@/hooks/ui/use-theme';
import { dateLabel, daysSince } from '@/lib/ui/dates';
import { recordShown } from '@/stores/topics/shown-once';

/** The strip is pinned, and must leave room for the topic. */
const LARGEST_TEXT_SCALE = 1.3;

/** Tells a reader who finished the last debate how it ended, until they open or dismiss it. */
export function PreviousEnding({ topic }: { topic: Topic }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const found = usePreviousEnding(topic);
  if (!found) return null;

  const { previous, ending } = found;
  const day =
    daysSince(previous.publishAt, today) === 1 ? 'yesterday' : dateLabel(previous.publishAt, today);
  const lead = `How ${day} ended`;
  const dismiss = (): void => recordShown({ endingTopicId: previous.id });
  const open = (): void => {
    router.push(`${topicPath(previous.id)}/recap`);
    dismiss();
  };

  return (
    <View style={styles.strip}>
      <Touchable
        role="link"
        label={`${lead}: ${previous.title} ${ending}`}
        onPress={open}
        style={styles.words}
      >
        <Text
          variant="hint"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        >
          <Text variant="hintStrong" color="accent">{`${lead}: `}</Text>
          {previous.title}
        </Text>
        <Text variant="hintStrong" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
          {ending}
        </Text>
      </Touchable>
      <IconButton icon="close" label="Dismiss the last debate's result" onPress={dismiss} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1, gap: SPACE.xxs, paddingVertical: SPACE.sm },
}));
