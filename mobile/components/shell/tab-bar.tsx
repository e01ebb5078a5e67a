import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { useTabs } from './tabs';

const LARGEST_LABEL_SCALE = 1.2;

export function TabBar(): ReactNode {
  const styles = useStyles();
  const tabs = useTabs();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ path, label, icon, isCurrent, control }) => (
          <Touchable key={path} {...control} style={styles.tab}>
            <View style={[styles.pill, isCurrent && styles.currentPill]}>
              <Icon source={icon} size="lg" color={isCurrent ? 'accent' : 'muted'} />
            </View>
            <Text
              variant="chip"
              color={isCurrent ? 'accent' : 'muted'}
              maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
              centered
            >
              {label}
            </Text>
          </Touchable>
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
  tabs: { flexDirection: 'row', minHeight: SIZE.tabBar },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    borderRadius: RADIUS.tile,
  },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxs, borderRadius: RADIUS.round },
  currentPill: { backgroundColor: colors.card },
}));
