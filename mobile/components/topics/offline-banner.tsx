import { WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { GUTTER, SPACE } from '@/constants/scales';
import { useIsOnline } from '@/hooks/ui/use-is-online';

/** Shows only while the server cannot be reached. It brings its own gutter. */
export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="offline" message={WORDING.offline} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: SPACE.sm },
});
