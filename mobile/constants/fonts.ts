import type { TextStyle } from 'react-native';

/** Phones take each weight as a family of its own. */
export const FONT: Record<'regular' | 'semibold' | 'heavy', TextStyle> = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: 'normal' },
  semibold: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter-ExtraBold', fontWeight: 'normal' },
};
