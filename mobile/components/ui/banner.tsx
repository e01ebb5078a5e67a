import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconSource } from '@/constants/glyphs';
import { RADIUS, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { Touchable } from './touchable';

type BannerProps = {
  message: string;
  tone?: 'info' | 'warning';
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactNode {
  const styles = useStyles();
  const hue = tone === 'warning' ? 'warning' : 'accent';
  return (
    <LiveRegion role="status" message={message} style={[styles.banner, styles[tone], style]}>
      <Icon source={icon ?? tone} size="sm" color={hue} />
      <Text variant="hint" color={tone === 'warning' ? 'warning' : 'ink'} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="hintStrong" color={hue} centered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </LiveRegion>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  info: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.warningSoft },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '45%' },
}));
