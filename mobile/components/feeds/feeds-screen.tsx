import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useFeeds } from '@/hooks/feeds/feeds';

import { FeedImports } from './feed-imports';
import { FeedRow } from './feed-row';
import { NewFeedForm } from './new-feed-form';

export function FeedsScreen(): ReactNode {
  const feeds = useFeeds();

  return (
    <Screen title="Feeds" backTo="/editor">
      <Text color="muted">
        Stories and suggestions come from these feeds. The team shares one list.
      </Text>
      <NewFeedForm />
      <FeedImports />

      {feeds.isPending && <LoadingCard label="Loading feeds" />}
      {feeds.isError && (
        <FailedCard
          title="Feeds didn't load"
          error={feeds.error}
          onRetry={() => void feeds.refetch()}
        />
      )}
      {feeds.data?.length === 0 && (
        <StateCard
          icon="feed"
          title="No feeds yet"
          message="Add one by its address, or begin with the starter list of opinion pages."
        />
      )}
      {feeds.data && feeds.data.length > 0 && (
        <View role="list" style={styles.list}>
          {feeds.data.map((feed) => (
            <FeedRow key={feed.id} feed={feed} />
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
