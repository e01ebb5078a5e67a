import type { Palette } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GLYPHS, type IconSource } from '@/constants/glyphs';
import { ICON_SIZE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

import { GlyphView } from './glyph-view';

type IconProps = { source: IconSource; size?: keyof typeof ICON_SIZE; color?: keyof Palette };

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ source, size = 'md', color = 'ink' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = typeof source === 'string' ? GLYPHS[source] : source;
  return (
    <View aria-hidden>
      <GlyphView glyph={glyph} size={ICON_SIZE[size]} tint={colors[color]} />
    </View>
  );
}
