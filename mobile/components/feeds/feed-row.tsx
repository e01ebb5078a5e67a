import type { Source } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useRemoveFeed } from '@/hooks/feeds/feeds';
import { errorMessage } from '@/lib/api/api-error';
import { dateTimeLabel } from '@/lib/editor/local-time';
import { askToConfirm } from '@/stores/ui/confirmation';
import { showMessage } from '@/stores/ui/messages';

function statusLabel({ itemCount, checkedAt }: Source): string {
  if (!checkedAt) return 'Not read yet';
  const articles = itemCount === 1 ? '1 article' : `${itemCount} articles`;
  return `${articles} · checked ${dateTimeLabel(checkedAt)}`;
}

export function FeedRow({ feed }: { feed: Source }): ReactNode {
  const removal = useRemoveFeed();

  async function remove(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Remove this feed?',
      message: `Articles from ${feed.title} will no longer be suggested to any editor.`,
      confirmLabel: 'Remove feed',
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(feed.id, { onError: (error) => showMessage(errorMessage(error)) });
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
      <IconButton
        icon="delete"
        color="warning"
        label={`Remove ${feed.title}`}
        disabled={removal.isPending}
        onPress={() => void remove()}
        style={styles.remove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: SPACE.xs },
  remove: { margin: -SPACE.md, marginStart: 0 },
});
