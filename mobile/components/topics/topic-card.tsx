import { type Category, categoryLabel, type Topic, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { COVER_HEIGHT } from '@/constants/cover';
import { SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { useToday } from '@/hooks/topics/use-today';
import { dayLabel } from '@/lib/ui/dates';

import { Corrections } from './corrections';
import { QuickFacts, type ShownFact } from './quick-facts';
import { TopicCover } from './topic-cover';

export type ShownTopic = Pick<Topic, 'title' | 'summary' | 'publishAt' | 'corrections'> &
  Partial<Pick<Topic, 'picture'>> & {
    /** An editor's preview may have none yet. */
    category: Category | null;
    facts: readonly ShownFact[];
  };

type TopicCardProps = {
  topic: ShownTopic;
  /** Follows the date. */
  marks?: ReactNode;
  /** Sits at the far end of the date's row. */
  action?: ReactNode;
  /** For a narrow space, such as the rail. */
  compact?: boolean;
};

const TITLE_VARIANT = { short: 'cardTitle', phone: 'topicTitle', roomy: 'pageTitle' } as const;

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="cardTitle" heading={2} style={styles.heading}>
      {children}
    </Text>
  );
}

/** A topic's words. The server's first paint (browser/first-paint.css) has the same measures. */
export function TopicCard({ topic, marks, action, compact }: TopicCardProps): ReactNode {
  const { isRoomy, isShort, isSideways } = useLayout();
  const room = isShort || compact ? 'short' : isRoomy ? 'roomy' : 'phone';
  const today = useToday();
  return (
    <View style={styles.card}>
      {!isSideways && (
        <TopicCover picture={topic.picture} category={topic.category} height={COVER_HEIGHT[room]} />
      )}
      <View style={styles.topRow}>
        <View style={styles.labels}>
          {topic.category && <Tag label={categoryLabel(topic.category)} />}
          <Text variant="hintStrong" color="muted">
            {dayLabel(topic.publishAt, today)}
          </Text>
          {marks}
        </View>
        {action}
      </View>
      <Text variant={TITLE_VARIANT[room]} color="accent" heading={1}>
        {topic.title}
      </Text>
      {topic.summary ? <Text style={styles.summary}>{topic.summary}</Text> : null}
      <Corrections corrections={topic.corrections} style={styles.corrections} />
      <SectionHeading>{WORDING.quickFacts}</SectionHeading>
      <QuickFacts facts={topic.facts} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.target,
    marginTop: SPACE.xs,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  summary: { marginTop: SPACE.sm },
  corrections: { marginTop: SPACE.md },
  heading: { marginTop: SPACE.xl, marginBottom: SPACE.sm },
});
