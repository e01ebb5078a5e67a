import type { Category } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { GlyphView } from '@/components/ui/glyph-view';
import { CATEGORY_GLYPHS } from '@/constants/category-glyphs';
import { COVER_ART, coverWaves } from '@/constants/cover';
import { SIZE } from '@/constants/scales';

/** Fills the cover of a topic that has no picture, or whose picture is out of reach. */
export function CoverArt({ category }: { category: Category }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.art]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_ART.width} ${COVER_ART.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {coverWaves(category).map((wave, index) => (
          <Circle key={index} {...wave} />
        ))}
      </Svg>
      <View style={styles.glyph}>
        <GlyphView glyph={CATEGORY_GLYPHS[category]} size={SIZE.tile} tint={COVER_ART.ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center', backgroundColor: COVER_ART.ground },
  glyph: { position: 'absolute' },
});
