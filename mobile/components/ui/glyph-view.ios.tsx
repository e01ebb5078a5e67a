import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';

import type { GlyphViewProps } from './glyph-view';

export function GlyphView({ glyph, size, tint }: GlyphViewProps): ReactNode {
  return <SymbolView name={glyph.symbol} size={size} tintColor={tint} weight="semibold" />;
}
