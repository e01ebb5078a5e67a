import { categoryLabel, topicPath, type TopicStub } from '@opinion-spectrum/contract';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { dayLabel } from '@/lib/ui/dates';

export function SearchResult({ topic }: { topic: TopicStub }): ReactNode {
  const category = categoryLabel(topic.category);
  const date = dayLabel(topic.publishAt);
  return (
    <Touchable
      role="link"
      label={`${topic.title}, ${category}, ${date}`}
      onPress={() => router.push(topicPath(topic.id) as Href)}
      style={styles.result}
    >
      <Card style={styles.card}>
        <Text variant="section">{topic.title}</Text>
        <View style={styles.details}>
          <Tag label={category} ground="raised" />
          <Text variant="hint" color="muted">
            {date}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { borderRadius: RADIUS.card },
  card: { gap: SPACE.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
