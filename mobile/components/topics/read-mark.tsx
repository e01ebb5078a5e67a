import { POSITIONS, SECOND_MS, type Topic } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { markTopicSeen, useTopicProgress } from '@/stores/topics/reading-progress';

/** A topic that is swiped past faster than this has not been read. */
const READING_MS = 3 * SECOND_MS;

/** Records that the topic was read, and says so the next time the reader comes to it. */
export function ReadMark({ topic, isInFront }: { topic: Topic; isInFront: boolean }): ReactNode {
  const { seen, read } = useTopicProgress(topic);
  const [wasSeen, setWasSeen] = useState(seen);
  if (seen && !wasSeen && !isInFront) setWasSeen(true);

  useEffect(() => {
    if (!isInFront) return;
    const timer = setTimeout(() => markTopicSeen(topic.id), READING_MS);
    return () => clearTimeout(timer);
  }, [isInFront, topic.id]);

  if (!wasSeen && read.length === 0) return null;
  return (
    <View style={styles.mark}>
      <Icon
        source={read.length === POSITIONS.length ? 'checkCircle' : 'check'}
        size="sm"
        color="accent"
      />
      <Text variant="hintStrong" color="accent">
        {read.length === 0 ? 'Facts read' : `${read.length} of ${POSITIONS.length} read`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
