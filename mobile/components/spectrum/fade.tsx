import type { Palette } from '@opinion-spectrum/contract';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/use-theme';

type FadeProps = { from: 'top' | 'bottom'; color: keyof Palette; height: number; opacity?: number };

/** A colour that fades away from one edge of its parent. */
export function Fade({ from, color, height, opacity = 1 }: FadeProps): ReactNode {
  const hue = useTheme().colors[color];
  const gradient = useId();
  const edge = from === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, { [from]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradient} x1={0} x2={0} y1={edge} y2={1 - edge}>
            <Stop offset={0} stopColor={hue} stopOpacity={opacity} />
            <Stop offset={1} stopColor={hue} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
