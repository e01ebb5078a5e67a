import { shortName, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/brand-mark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ICON_SIZE, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { usePublicationName } from '@/hooks/publication/use-publication-name';
import { themedStyles } from '@/hooks/ui/use-theme';

import { useTabs } from './tabs';

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const name = usePublicationName();
  const tabs = useTabs();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { marginTop: insets.top }]}>
      <View style={styles.brand}>
        <BrandMark size={ICON_SIZE.xl} />
        <Text variant="section" style={styles.name}>
          {shortName(name)}
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map(({ path, label, icon, isCurrent, control }) => (
          <Touchable key={path} {...control} style={[styles.tab, isCurrent && styles.current]}>
            <Icon source={icon} size="lg" color={isCurrent ? 'accent' : 'muted'} />
            <Text variant={isCurrent ? 'button' : 'label'} color={isCurrent ? 'accent' : 'ink'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="hint" color="muted" style={styles.tagline}>
        {WORDING.tagline}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: { width: SIZE.sidebar, gap: SPACE.xl, padding: SPACE.lg, paddingVertical: SPACE.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingStart: SPACE.md },
  name: { flex: 1 },
  tabs: { flex: 1, gap: SPACE.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  current: { backgroundColor: colors.card },
  tagline: { paddingHorizontal: SPACE.md },
}));
