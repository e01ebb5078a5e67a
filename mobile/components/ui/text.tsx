import type { Palette } from '@opinion-spectrum/contract';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPE, type TypeVariant } from '@/constants/type';
import { useTheme } from '@/hooks/ui/use-theme';

import { Announcement } from './announcement';

export type TextProps = NativeTextProps & {
  variant?: TypeVariant;
  color?: keyof Palette;
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3 | 4;
  centered?: boolean;
};

function wordsIn(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<PropsWithChildren>(child) ? wordsIn(child.props.children) : child,
    )
    .join('');
}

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
  const isLive = (rest['aria-live'] ?? 'off') !== 'off';
  return (
    <>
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
      {isLive && <Announcement message={wordsIn(rest.children)} role={rest.role} />}
    </>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  fitted: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
