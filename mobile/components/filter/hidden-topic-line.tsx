import { topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACE } from '@/constants/scales';
import { useOverview } from '@/hooks/topics/topics';
import { useToday } from '@/hooks/topics/use-today';
import { daysSince } from '@/lib/ui/dates';
import { passesFilter } from '@/lib/topics/topic-lists';
import { useFilter } from '@/stores/filter/filter';

const MESSAGE = "Your filter hides today's topic.";
const INVITATION = 'Read it';

export function HiddenTopicLine(): ReactNode {
  const newest = useOverview()?.newest;
  const filter = useFilter();
  const today = useToday();
  if (!newest || passesFilter(newest, filter) || daysSince(newest.publishAt, today) > 0)
    return null;

  return (
    <Touchable
      role="link"
      label={`${MESSAGE} ${INVITATION}`}
      onPress={() => router.push(topicPath(newest.id))}
      style={styles.line}
    >
      <Icon source="hide" size="sm" color="muted" />
      <Text variant="hint" color="muted">
        {MESSAGE}{' '}
        <Text variant="hintStrong" color="accent">
          {INVITATION}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
  },
});
