import { shortName } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { Text } from '@/components/ui/text';
import { GUTTER, ICON_SIZE, SIZE, SPACE } from '@/constants/scales';
import { usePublicationName } from '@/hooks/publication/use-publication-name';
import { useLayout } from '@/hooks/ui/use-layout';

/** Caps the app name's growth at large text sizes, to leave room for the content. */
const LARGEST_NAME_SCALE = 1.2;

/** The top row of the first screen. In a wide window the sidebar carries the name instead. */
export function Masthead({ children }: { children: ReactNode }): ReactNode {
  const { isWide, isRoomy } = useLayout();
  const name = usePublicationName();
  return (
    <View style={[styles.row, isRoomy && styles.roomy]}>
      {!isWide && <BrandMark size={ICON_SIZE.lg} />}
      <Text
        variant={isWide ? 'cardTitle' : 'section'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LARGEST_NAME_SCALE}
        style={styles.name}
      >
        {isWide ? 'Topics' : shortName(name)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.target,
    marginTop: SPACE.xs,
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
  },
  roomy: { marginTop: SPACE.lg, marginBottom: SPACE.xs },
  name: { flex: 1 },
});
