import type { Opinion, Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { GUTTER, SPACE } from '@/constants/scales';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useIsOnline } from '@/hooks/ui/use-is-online';

/** Gives way while the reactions offer a retry of their own. */
export function RefreshBanner({ topic, opinion }: { topic: Topic; opinion: Opinion }): ReactNode {
  const { retry } = useReaction(topic, opinion, false);
  const isOnline = useIsOnline();
  return retry && isOnline ? null : <OfflineBanner style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: SPACE.sm } });
