import { type Topic, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACE } from '@/constants/scales';
import { refreshTopics, useOverview } from '@/hooks/topics/topics';
import { useFirstPaintHandover } from '@/hooks/ui/use-first-paint-handover';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';
import { useTheme } from '@/hooks/ui/use-theme';
import { checkConnection } from '@/lib/api/connectivity';

import { ReadMark } from './read-mark';
import { ShareButton } from './share-button';
import { SpectrumInvitation } from './spectrum-invitation';
import { TopicCard } from './topic-card';

const SPINNER_LIMIT_MS = 3000;

/** One topic from its title to its spectrum button, in a vertical scroll. */
export function TopicPage({ topic, isInFront }: { topic: Topic; isInFront: boolean }): ReactNode {
  const { colors } = useTheme();
  const isSample = useOverview()?.samples;
  const scrollRef = useFirstPaintHandover(isInFront);
  const [isRefreshing, setRefreshing] = useState(false);
  useTabRetap('/', () => scrollRef.current?.scrollTo({ y: 0 }));

  async function refresh(): Promise<void> {
    setRefreshing(true);
    void checkConnection();
    // A refresh that loses its connection waits for the next one, and the spinner must not.
    const limit = new Promise((resolve) => setTimeout(resolve, SPINNER_LIMIT_MS));
    await Promise.race([refreshTopics(), limit]);
    setRefreshing(false);
  }

  return (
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
        topic={topic}
        action={<ShareButton topic={topic} />}
        marks={
          <>
            {isSample && <Tag label={WORDING.sample} color="warning" ground="warningSoft" />}
            <ReadMark topic={topic} isInFront={isInFront} />
          </>
        }
      />
      <SpectrumInvitation topic={topic} />
      {isSample && (
        <Text variant="hint" color="muted" centered style={styles.notice}>
          {WORDING.samples}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  notice: { marginTop: SPACE.lg },
});
