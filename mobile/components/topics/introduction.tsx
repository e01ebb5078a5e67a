import { WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useUser } from '@/stores/accounts/session';
import { useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';
import { dismissIntroduction, useIntroduction } from '@/stores/topics/introduction';

const LARGEST_TEXT_SCALE = 1.3;

/** Tells a stranger what this is, until they dismiss it, sign in or swipe along a spectrum. */
export function Introduction(): ReactNode {
  const styles = useStyles();
  const { isDismissed } = useIntroduction();
  const hasTurned = useSpectrumPreferences((preferences) => preferences.hasTurned);
  const { isSideways } = useLayout();
  const user = useUser();
  if (user || isDismissed || hasTurned || isSideways) return null;
  return (
    <View style={styles.line}>
      <Text variant="hint" maxFontSizeMultiplier={LARGEST_TEXT_SCALE} style={styles.words}>
        {WORDING.tagline}
      </Text>
      <IconButton
        icon="close"
        label={WORDING.hideIntroduction}
        color="muted"
        onPress={dismissIntroduction}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
    paddingVertical: SPACE.xxs,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1 },
}));
