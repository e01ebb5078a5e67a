import type { FeedImport } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import { useFeedChange } from '@/hooks/feeds/feeds';
import { accountApi } from '@/lib/api/client';
import { feedFailure, importChosenOpml } from '@/lib/feeds/feed-changes';

function summaryOf({ added, alreadyListed, skipped }: FeedImport): string {
  return [
    `Added ${added} ${added === 1 ? 'feed' : 'feeds'}.`,
    alreadyListed > 0 && `Already listed: ${alreadyListed}.`,
    skipped.length > 0 && `Left out, since they are not web addresses: ${skipped.join(', ')}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The two ways to add many feeds at once. */
export function FeedImports(): ReactNode {
  const starter = useFeedChange(() => accountApi('POST /editor/sources/starter'));
  const opml = useFeedChange(importChosenOpml);

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="Add the starter list"
          kind="secondary"
          compact
          busy={starter.isPending}
          onPress={() => starter.mutate(undefined)}
          style={styles.button}
        />
        <Button
          label="Import OPML"
          kind="secondary"
          compact
          busy={opml.isPending}
          onPress={() => opml.mutate(undefined)}
          style={styles.button}
        />
      </View>
      <ErrorText message={starter.error && feedFailure(starter.error)} />
      <ErrorText message={opml.error && feedFailure(opml.error)} />
      {opml.data && (
        <Text variant="hint" aria-live="polite">
          {summaryOf(opml.data)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  button: { flexGrow: 1 },
});
