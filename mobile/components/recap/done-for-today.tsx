import type { Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countLabel } from '@/components/reactions/tally-words';
import { DatedLink } from '@/components/topics/dated-link';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER, RADIUS, SPACE } from '@/constants/scales';
import { openCarousel, useNextTopic, useUnfinished } from '@/hooks/topics/next-topic';
import { useTopicList } from '@/hooks/topics/topics';
import { useToday } from '@/hooks/topics/use-today';
import { themedStyles } from '@/hooks/ui/use-theme';
import { daysSince } from '@/lib/ui/dates';

const WEEK_DAYS = 7;

/** Closes the recap, and names the past week's debates that the reader has not finished. */
export function DoneForToday({ topic }: { topic: Topic }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const next = useNextTopic(topic);
  const age = ({ publishAt }: Topic): number => daysSince(publishAt, today);
  const unread = useUnfinished(useTopicList().topics, topic).filter(
    (other) => age(other) < WEEK_DAYS,
  );
  const isDone = unread.every((other) => age(other) > 0);
  const waiting = `${countLabel(unread.length, 'debate')} from the past week ${unread.length === 1 ? 'is' : 'are'} waiting.`;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.seal}>
          <Icon source="check" size="xl" color="onAccent" />
        </View>
        <Text variant="topicTitle" heading={2} centered>
          {isDone ? 'Done for today' : 'Done with this one'}
        </Text>
        <Text
          color="muted"
          centered
        >{`You heard all four sides.\n${unread.length > 0 ? waiting : 'See you at the next debate.'}`}</Text>
      </View>
      {unread.map((other) => (
        <View key={other.id} style={styles.debate}>
          <DatedLink at={other.publishAt} title={other.title} onPress={() => openCarousel(other)} />
        </View>
      ))}
      <Button
        label={next ? 'Next topic' : 'Back to the topics'}
        spokenLabel={next && `Next topic: ${next.title}`}
        kind="secondary"
        icon="arrowRight"
        iconAfter
        onPress={() => openCarousel(next)}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, borderRadius: RADIUS.sheet },
  top: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  seal: {
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 3 * BORDER.thick,
    borderColor: colors.cardBorder,
    backgroundColor: colors.accent,
  },
  debate: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.raised },
}));
