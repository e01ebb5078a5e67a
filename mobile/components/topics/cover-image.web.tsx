import type { ComponentProps, CSSProperties, ReactNode } from 'react';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** React Native for Web's Image is blank for a frame, which would blink after the first paint. */
export function CoverImage(props: ComponentProps<'img'>): ReactNode {
  return <img {...props} fetchPriority="low" draggable={false} style={FILL} />;
}
