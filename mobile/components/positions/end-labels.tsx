import { endLabels, type Ends } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';

/** The names under a track's two ends. */
export function EndLabels({ ends }: { ends: Ends }): ReactNode {
  const { left, right } = endLabels(ends);
  return (
    <View style={styles.row}>
      <Text variant="hintStrong" color="position1" style={styles.left}>
        {left}
      </Text>
      <Text variant="hintStrong" color="position4" style={styles.right}>
        {right}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  left: { flex: 1, textAlign: 'left' },
  right: { flex: 1, textAlign: 'right' },
});
