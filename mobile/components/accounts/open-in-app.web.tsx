import { APP_SCHEME } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/scales';

/** A real link, which a browser hands to the installed app with the token still unused. */
export function OpenInApp({ token }: { token: string }): ReactNode {
  const href = `${APP_SCHEME}://sign-in/verify?token=${encodeURIComponent(token)}`;
  return (
    <Text {...{ href }} role="link" variant="button" color="accent" centered style={styles.link}>
      Open in the phone app
    </Text>
  );
}

const styles = StyleSheet.create({ link: { padding: SPACE.lg, borderRadius: RADIUS.card } });
