import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/scales';
import { useAddFeed, useAddStarterFeeds, useFeeds } from '@/hooks/feeds/feeds';
import { ApiError, errorMessage } from '@/lib/api/api-error';
import { showMessage } from '@/stores/ui/messages';

import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { FeedRow } from './feed-row';

export function FeedsScreen(): ReactNode {
  const feeds = useFeeds();
  const starter = useAddStarterFeeds();

  return (
    <Screen title="Feeds" backTo="/editor">
      <Text color="muted">“Suggest articles” draws on these feeds. The team shares one list.</Text>
      <NewFeed />
      <Button
        label="Add the starter list"
        kind="secondary"
        busy={starter.isPending}
        onPress={() => starter.mutate(undefined)}
      />
      <ErrorText message={starter.error && errorMessage(starter.error)} />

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

function NewFeed(): ReactNode {
  const [url, setUrl] = useState('');
  const adding = useAddFeed();
  const { error } = adding;
  const fieldError = error instanceof ApiError ? error.fields.url : undefined;

  function add(): void {
    if (adding.isPending) return;
    adding.mutate(url, {
      onSuccess(_source, added) {
        setUrl((typed) => (typed === added ? '' : typed));
        showMessage('Feed added.');
      },
    });
  }

  return (
    <>
      <TextField
        {...LINK_KEYBOARD}
        label="Feed address"
        hint="An RSS, Atom or JSON feed."
        value={url}
        onChangeText={setUrl}
        onSubmitEditing={add}
        error={error ? (fieldError ?? errorMessage(error)) : undefined}
      />
      <Button label="Add feed" icon="add" busy={adding.isPending} onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
