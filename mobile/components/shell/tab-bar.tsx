import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, BREAKPOINT, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';

import { useTabs } from './tabs';

const LARGEST_LABEL_SCALE = 1.2;

/** A browser ignores that cap. Where the labels no longer fit, each half of the tabs takes a row. */
const WRAP = Platform.OS === 'web' ? 'wrap' : 'nowrap';

export function TabBar(): ReactNode {
  const styles = useStyles();
  const tabs = useTabs();
  const insets = useSafeAreaInsets();
  const isZoomed = useLayout().columnWidth < BREAKPOINT.largeText;
  const halves = [tabs.slice(0, 2), tabs.slice(2)];
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {halves.map((half, index) => (
          <View key={index} style={[styles.half, { flexGrow: half.length }]}>
            {half.map(({ path, label, icon, isCurrent, control }) => (
              <Touchable key={path} {...control} style={styles.tab}>
                <View style={[styles.pill, isCurrent && styles.currentPill]}>
                  <Icon source={icon} size="lg" color={isCurrent ? 'accent' : 'muted'} />
                </View>
                <Text
                  variant={isZoomed ? 'caption' : 'chip'}
                  color={isCurrent ? 'accent' : 'muted'}
                  maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
                  centered
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  tabs: { flexDirection: 'row', flexWrap: WRAP, alignContent: 'stretch', minHeight: SIZE.tabBar },
  half: { flexDirection: 'row', flexWrap: WRAP, maxWidth: '100%', alignContent: 'stretch' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    borderRadius: RADIUS.tile,
  },
  // Its margins keep the pill from making a tab wider than a thumb needs.
  pill: {
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.round,
  },
  currentPill: { backgroundColor: colors.card },
}));
