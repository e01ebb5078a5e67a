import { type Topic, topicPath } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/scales';
import { sharePage } from '@/hooks/ui/share-page';

export function ShareButton({ topic }: { topic: Topic }): ReactNode {
  const share = (): void => void sharePage(topic.title, topicPath(topic.id));
  return <IconButton icon="share" label="Share" onPress={share} style={styles.flush} />;
}

// Lines the icon up with the gutter.
const styles = StyleSheet.create({ flush: { marginEnd: -SPACE.sm } });
