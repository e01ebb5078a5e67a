import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

export type CoverImageProps = { src: string; alt: string; onError: () => void };

export function CoverImage(props: CoverImageProps): ReactNode {
  return (
    <Image {...props} role="img" accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
  );
}
