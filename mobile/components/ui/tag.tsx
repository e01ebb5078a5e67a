import type { Palette } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from '@/constants/glyphs';
import { RADIUS, SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Text } from './text';

type TagProps = { label: string; icon?: IconSource; color?: keyof Palette; ground?: keyof Palette };

/** A chip that only informs: a category, a state or a position. */
export function Tag({ label, icon, color = 'accent', ground = 'accentSoft' }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {icon && <Icon source={icon} size="sm" color={color} />}
      <Text variant="chip" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
