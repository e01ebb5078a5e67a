import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconSource } from '@/constants/glyphs';
import { SPACE } from '@/constants/scales';

/** Two circles that overlap. */
export const COMMON_GROUND_ICON: IconSource = {
  symbol: 'circlebadge.2.fill',
  path: 'M9.04 16.87c-.33.08-.68.13-1.04.13-2.76 0-5-2.24-5-5s2.24-5 5-5c.36 0 .71.05 1.04.13.39-.56.88-1.12 1.49-1.63C9.75 5.19 8.9 5 8 5c-3.86 0-7 3.14-7 7s3.14 7 7 7c.9 0 1.75-.19 2.53-.5-.61-.51-1.1-1.07-1.49-1.63zM16 5c-.9 0-1.75.19-2.53.5.61.51 1.1 1.07 1.49 1.63.33-.08.68-.13 1.04-.13 2.76 0 5 2.24 5 5s-2.24 5-5 5c-.36 0-.71-.05-1.04-.13-.39.56-.88 1.12-1.49 1.63.78.31 1.63.5 2.53.5 3.86 0 7-3.14 7-7s-3.14-7-7-7zM15 12c0-2.03-.87-3.86-2.25-5.14L12 6.26l-.75.6C9.87 8.14 9 9.97 9 12s.87 3.86 2.25 5.14l.75.6.75-.6C14.13 15.86 15 14.03 15 12z',
};

type CardHeadingProps = { icon: IconSource; title: string; hint?: string };

export function CardHeading({ icon, title, hint }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Icon source={icon} color="accent" />
        <Text variant="section" heading={2}>
          {title}
        </Text>
      </View>
      {hint ? (
        <Text variant="hint" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%', gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
