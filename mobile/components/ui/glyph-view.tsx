import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Glyph } from '@/constants/glyphs';

export type GlyphViewProps = { glyph: Glyph; size: number; tint: string };

export function GlyphView({ glyph, size, tint }: GlyphViewProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={glyph.path} fill={tint} />
    </Svg>
  );
}
