import type { Palette } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import type { TypeVariant } from '@/constants/type';

type BulletListProps = { bullets: string[]; color: keyof Palette; variant?: TypeVariant };

export function BulletList({ bullets, color, variant = 'body' }: BulletListProps): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {bullets.map((bullet, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text aria-hidden variant={variant} color={color} style={styles.dot}>
            •
          </Text>
          <Text variant={variant} style={styles.words}>
            {bullet}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  dot: { flexShrink: 0, transform: [{ scale: 1.4 }] },
  words: { flex: 1 },
});
