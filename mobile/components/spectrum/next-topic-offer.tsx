import type { Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { openCarousel, useNextTopic } from '@/hooks/topics/next-topic';

/** Shown once all four are read. The next topic opens on its facts, like any other. */
export function NextTopicOffer({ topic }: { topic: Topic }): ReactNode {
  const next = useNextTopic(topic);
  const lead = next ? 'Next topic' : 'All four read';
  const destination = next?.title ?? 'Back to the topics';

  return (
    <Touchable
      label={`${lead}: ${destination}`}
      onPress={() => openCarousel(next)}
      style={styles.offer}
    >
      <View style={styles.words}>
        <Text variant="chip" color="muted" numberOfLines={1}>
          {lead}
        </Text>
        <Text variant="label" color="accent" numberOfLines={1}>
          {destination}
        </Text>
      </View>
      <Icon source="arrowRight" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    gap: SPACE.xs,
    paddingStart: SPACE.xs,
  },
  words: { flex: 1 },
});
