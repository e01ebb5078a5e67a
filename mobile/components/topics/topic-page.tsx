import { SECOND_MS, type Topic, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACE } from '@/constants/scales';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { refreshTopics, useOverview } from '@/hooks/topics/topics';
import { useFirstPaintHandover } from '@/hooks/ui/use-first-paint-handover';
import { useLayout } from '@/hooks/ui/use-layout';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';
import { useTheme } from '@/hooks/ui/use-theme';
import { checkConnection } from '@/lib/api/connectivity';
import { markTopicSeen } from '@/stores/topics/reading-progress';

import { OpinionLinks } from './opinion-links';
import { PlacementClaim } from './placement-claim';
import { PreviousEnding } from './previous-ending';
import { SaveButton } from './save-button';
import { ShareButton } from './share-button';
import { SpectrumButton } from './spectrum-button';
import { SectionHeading, TopicCard } from './topic-card';

const SPINNER_LIMIT_MS = 3000;

/** A topic that is swiped past faster than this has not been read. */
const READING_MS = 3 * SECOND_MS;

/** One topic in a vertical scroll, above its pinned spectrum button. */
export function TopicPage({ topic, isInFront }: { topic: Topic; isInFront: boolean }): ReactNode {
  const { colors } = useTheme();
  const { isSideways } = useLayout();
  const isSample = useOverview()?.samples;
  const scrollRef = useFirstPaintHandover(isInFront);
  const [isRefreshing, setRefreshing] = useState(false);
  useTabRetap('/', () => scrollRef.current?.scrollTo({ y: 0 }));
  const { hide, facts, corrections } = useHiddenSources(topic);

  useEffect(() => {
    if (!isInFront) return;
    const timer = setTimeout(() => markTopicSeen(topic.id), READING_MS);
    return () => clearTimeout(timer);
  }, [isInFront, topic.id]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    void checkConnection();
    // A refresh that loses its connection waits for the next one, and the spinner must not.
    const limit = new Promise((resolve) => setTimeout(resolve, SPINNER_LIMIT_MS));
    await Promise.race([refreshTopics(), limit]);
    setRefreshing(false);
  }

  const footer = (
    <>
      <PreviousEnding topic={topic} />
      <SpectrumButton topic={topic} isInFront={isInFront} />
    </>
  );

  return (
    <>
      <ScrollView
        ref={scrollRef}
        role="article"
        tabIndex={0}
        directionalLockEnabled
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
      >
        <TopicCard
          topic={{ ...topic, summary: hide(topic.summary), facts, corrections }}
          action={
            <>
              <SaveButton topic={topic} />
              <ShareButton topic={topic} />
            </>
          }
          marks={isSample && <Tag label={WORDING.sample} color="warning" ground="warningSoft" />}
        />
        <SectionHeading>{WORDING.fourOpinions}</SectionHeading>
        <OpinionLinks topic={topic} />
        <PlacementClaim topic={topic} />
        {isSample && (
          <Text variant="hint" color="muted" centered style={styles.below}>
            {WORDING.samples}
          </Text>
        )}
        {isSideways && <View style={styles.unpinned}>{footer}</View>}
      </ScrollView>
      {!isSideways && footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
  unpinned: { marginHorizontal: -GUTTER, marginTop: SPACE.sm },
  below: { marginTop: SPACE.lg },
});
