import type { Source } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useFeedChange } from '@/hooks/feeds/feeds';
import { dateTimeLabel } from '@/lib/editor/local-time';
import { feedFailure, removeFeed } from '@/lib/feeds/feed-changes';
import { askToConfirm } from '@/stores/ui/confirmation';
import { showMessage } from '@/stores/ui/messages';

import { RenameSheet } from './rename-sheet';

function statusLabel({ itemCount, checkedAt }: Source): string {
  if (!checkedAt) return 'Not read yet';
  const articles = itemCount === 1 ? '1 article' : `${itemCount} articles`;
  return `${articles} · checked ${dateTimeLabel(checkedAt)}`;
}

export function FeedRow({ feed }: { feed: Source }): ReactNode {
  const removal = useFeedChange(removeFeed);
  const [isRenaming, setRenaming] = useState(false);

  async function remove(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Remove this feed?',
      message: `Articles from ${feed.title} will no longer be suggested to any editor.`,
      confirmLabel: 'Remove feed',
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(feed.id, { onError: (error) => showMessage(feedFailure(error)) });
  }

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.words}>
        <Text variant="section">{feed.title}</Text>
        <Text variant="hint" color="muted">
          {feed.url}
        </Text>
        <Text variant="hint">{statusLabel(feed)}</Text>
        {feed.lastError ? (
          <Text variant="hintStrong" color="warning">
            Last error: {feed.lastError}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        <IconButton icon="edit" label={`Rename ${feed.title}`} onPress={() => setRenaming(true)} />
        <IconButton
          icon="delete"
          color="warning"
          label={`Remove ${feed.title}`}
          disabled={removal.isPending}
          onPress={() => void remove()}
        />
      </View>
      <RenameSheet feed={feed} visible={isRenaming} onClose={() => setRenaming(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: SPACE.xs },
  actions: { flexDirection: 'row', margin: -SPACE.md, marginStart: 0 },
});
