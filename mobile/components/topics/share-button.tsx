import { type Topic, topicPath } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/scales';
import { SERVER_URL } from '@/lib/platform/app-settings';
import { shareLink } from '@/lib/platform/share-link';
import { showMessage } from '@/stores/ui/messages';

export function ShareButton({ topic }: { topic: Topic }): ReactNode {
  function share(): void {
    const url = SERVER_URL + topicPath(topic.id);
    shareLink(topic.title, url).then(
      (way) => way === 'copied' && showMessage('Link copied'),
      () => showMessage(`Couldn't share it. The link is ${url}`),
    );
  }
  return <IconButton icon="share" label="Share" onPress={share} style={styles.flush} />;
}

// Lines the icon up with the gutter.
const styles = StyleSheet.create({ flush: { marginEnd: -SPACE.sm } });
