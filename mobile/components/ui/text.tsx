import type { Palette } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPE, type TypeVariant } from '@/constants/type';
import { useTheme } from '@/hooks/ui/use-theme';

export type TextProps = NativeTextProps & {
  variant?: TypeVariant;
  color?: keyof Palette;
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3 | 4;
  centered?: boolean;
};

/** Shrinks to its row, breaks unbroken strings, and takes its direction from its own words. */
export function Text({
  variant = 'body',
  color = 'ink',
  heading,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.fitted,
        styles[variant],
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  fitted: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
