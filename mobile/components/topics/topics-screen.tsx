import type { Topic } from '@opinion-spectrum/contract';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { FilterRow } from '@/components/filter/filter-row';
import { HiddenTopicLine } from '@/components/filter/hidden-topic-line';
import { Pager } from '@/components/ui/pager';
import { Screen } from '@/components/ui/screen';
import { BORDER, SPACE } from '@/constants/scales';
import { usePublicationName } from '@/hooks/publication/use-publication-name';
import { useCurrentChoices } from '@/hooks/reactions/reaction-queries';
import { refreshTopics, useLoadAhead, useOverview, useTopicList } from '@/hooks/topics/topics';
import { useHasWaited } from '@/hooks/ui/use-has-waited';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { useReadingPlace } from '@/hooks/topics/use-reading-place';
import { useTabRetap } from '@/hooks/ui/use-tab-retap';
import { themedStyles } from '@/hooks/ui/use-theme';
import { countInFilter } from '@/lib/topics/topic-lists';
import { useFilter } from '@/stores/filter/filter';

import { Introduction } from './introduction';
import { LastCard } from './last-card';
import { Masthead } from './masthead';
import { NewTopicPill } from './new-topic-pill';
import { NoTopics } from './no-topics';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTurner } from './page-turner';
import { StatePage } from './state-page';
import { TopicPage } from './topic-page';

/** A morning's launch should open on today's topic, so saved ones wait this long for the server. */
const FRESH_TOPICS_WAIT_MS = 1200;

const LAST_CARD = 'last card';
type Page = Topic | typeof LAST_CARD;
const keyOf = (page: Page): string => (page === LAST_CARD ? page : page.id);

/** A card beside the one in view is drawn in spare time, so that it delays no start and no swipe. */
function Deferred({ unless, children }: { unless: boolean; children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(true, unless);
  return (isDue || unless) && children;
}

export function TopicsScreen(): ReactNode {
  const name = usePublicationName();
  const styles = useStyles();
  const filter = useFilter();
  const list = filter.join();
  const topicList = useTopicList();
  useCurrentChoices();
  const counts = useOverview()?.counts;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const hasWaited = useHasWaited(FRESH_TOPICS_WAIT_MS, list);
  const topics = topicList.isCurrent || hasWaited || !isOnline ? topicList.topics : [];

  const { index, hasNew, goTo } = useReadingPlace(list, topics);
  const olderError = useLoadAhead(topics[index] ?? topics.at(-1));
  const goToNewest = (): void => goTo(0);
  useTabRetap('/', () => {
    goToNewest();
    void refreshTopics();
  });

  const total = Math.max(topics.length, counts && isOnline ? countInFilter(counts, filter) : 0);
  const header = (
    <View style={styles.header}>
      <Masthead>
        {topics.length > 0 && (
          <PageTurner index={index} lastIndex={topics.length} total={total} onTurn={goTo} />
        )}
      </Masthead>
      <View style={styles.chipRow}>
        <FilterRow onApplied={goToNewest} />
        <NewTopicPill shown={hasNew} onPress={goToNewest} />
      </View>
      <HiddenTopicLine />
    </View>
  );

  return (
    <Screen title={name} header={header} scroll={false}>
      {topics.length === 0 ? (
        <NoTopics list={topicList} />
      ) : (
        <>
          <Introduction />
          <OfflineBanner />
          <Pager<Page>
            key={list}
            testID="topic-pager"
            items={[...topics, LAST_CARD]}
            keyOf={keyOf}
            index={index}
            onIndexChange={goTo}
            renderItem={(page, { active }) =>
              page === LAST_CARD ? (
                <StatePage isInFront={active}>
                  <LastCard
                    isComplete={topicList.isComplete}
                    error={olderError ?? topicList.error}
                    onRestart={goToNewest}
                  />
                </StatePage>
              ) : (
                <Deferred unless={active}>
                  <TopicPage topic={page} isInFront={active && isFocused} />
                </Deferred>
              )
            }
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    paddingBottom: SPACE.sm,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.hairline,
  },
  chipRow: { flexDirection: 'row', alignItems: 'center' },
}));
