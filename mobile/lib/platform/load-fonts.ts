import { loadAsync } from 'expo-font';

import heavy from '@/assets/fonts/inter-800.ttf';
import regular from '@/assets/fonts/inter-400.ttf';
import semibold from '@/assets/fonts/inter-600.ttf';

export function loadFonts(): Promise<void> {
  return loadAsync({
    'Inter-Regular': regular,
    'Inter-SemiBold': semibold,
    'Inter-ExtraBold': heavy,
  });
}
