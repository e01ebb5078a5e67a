import { reviewPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWaitingReviews } from '@/hooks/editor/reviews';

export function WaitingReviews(): ReactNode {
  return useWaitingReviews().data?.map(({ topicId, title }) => (
    <Touchable
      key={topicId}
      label={`Place blind: ${title}`}
      onPress={() => router.push(reviewPath(topicId))}
    >
      <Card style={styles.card}>
        <Icon source="hide" color="accent" />
        <View style={styles.words}>
          <Text variant="overline" color="accent">
            Place blind
          </Text>
          <Text variant="section">{title}</Text>
        </View>
        <Icon source="chevronRight" color="accent" />
      </Card>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
