import { placementClaim, type Topic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';

export function PlacementClaim({ topic }: { topic: Pick<Topic, 'placement'> }): ReactNode {
  const claim = placementClaim(topic);
  if (!claim) return null;
  return (
    <Text variant="hint" color="muted" centered style={styles.claim}>
      {claim}
    </Text>
  );
}

const styles = StyleSheet.create({ claim: { marginTop: SPACE.lg } });
