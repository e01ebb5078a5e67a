import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaitingReviews } from '@/components/editor/review/waiting-reviews';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACE } from '@/constants/scales';
import { useEditorTopics } from '@/hooks/editor/editor-topics';
import { useUnsavedWork } from '@/hooks/editor/use-unsaved-work';
import { useUser } from '@/stores/accounts/session';

import { ProblemBanners } from './problem-banners';
import { TopicRow } from './topic-row';
import { WeekStrip } from './week-strip';

export function EditorListScreen(): ReactNode {
  const editorId = useUser()?.id;
  const isFocused = useIsFocused();
  const [team, setTeam] = useState(false);

  return (
    <Screen
      title="Editor"
      actions={
        <>
          <Button
            label="Feeds"
            icon="feed"
            kind="quiet"
            compact
            onPress={() => router.push('/editor/sources')}
          />
          <IconButton
            icon="settings"
            label="Publication"
            onPress={() => router.push('/editor/publication')}
          />
        </>
      }
    >
      <ProblemBanners />
      {isFocused && <WeekStrip />}
      <WaitingReviews />
      <Button label="New topic" icon="add" onPress={() => router.push('/editor/new')} />
      <Button
        label="Today in your feeds"
        icon="feed"
        kind="secondary"
        onPress={() => router.push('/editor/new?from=feeds')}
      />
      <SwitchRow
        label="Team"
        hint="Everyone's scheduled, live and withdrawn topics"
        value={team}
        onChange={setTeam}
      />
      {editorId && <TopicList editorId={editorId} team={team} />}
    </Screen>
  );
}

function TopicList({ editorId, team }: { editorId: string; team: boolean }): ReactNode {
  const list = useEditorTopics(team);
  const works = useUnsavedWork();
  const topics = list.data ?? [];

  // Unsaved work is first, whichever page its topic is on and even if the server is out of reach.
  const unlisted = works.filter((work) => !team && !topics.some(({ id }) => id === work.topicId));
  const rows = [
    ...unlisted.map((work) => ({ topicId: work.topicId, topic: work.base, work })),
    ...topics.map((topic) => {
      const work = works.find(({ topicId }) => topicId === topic.id);
      return { topicId: topic.id, topic, work, activity: topic.activity, author: topic.author };
    }),
  ];

  return (
    <>
      {rows.length > 0 && (
        <View role="list" style={styles.list}>
          {rows.map((row) => (
            <TopicRow key={row.topicId} editorId={editorId} {...row} />
          ))}
        </View>
      )}
      {list.isPending && <LoadingCard label="Loading topics" />}
      {list.isError && (
        <FailedCard
          title="Topics didn't load"
          error={list.error}
          onRetry={() => void (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch())}
        />
      )}
      {list.isSuccess && rows.length === 0 && (
        <StateCard
          icon="edit"
          title={team ? 'Nothing scheduled or live' : 'You have no topics yet'}
          message="Choose New topic to write one."
        />
      )}
      {list.isSuccess && list.hasNextPage && (
        <Button
          label="Show older topics"
          kind="secondary"
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
