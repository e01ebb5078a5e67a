import { SECOND_MS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Announcement } from '@/components/ui/announcement';
import { RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { dismissMessage, useMessageClearance, useMessageStore } from '@/stores/ui/messages';

const SHOWN_MS = { plain: 5 * SECOND_MS, withAction: 10 * SECOND_MS, hurried: 2 * SECOND_MS };

export function MessageBar(): ReactNode {
  const [message, next] = useMessageStore((state) => state.waiting);
  const { isWide, hasRail } = useLayout();
  const clearance = useMessageClearance((state) => state.height);
  if (!message) return null;
  const bottom = Math.max(clearance, isWide ? SPACE.md : SIZE.tabBar) + SPACE.md;
  const plainMs = next ? SHOWN_MS.hurried : SHOWN_MS.plain;
  return (
    <View
      key={message.id}
      style={[StyleSheet.absoluteFill, message.action ? styles.withAction : styles.plain]}
    >
      {/* Paper makes the bar a live region, which only iOS lacks. */}
      {Platform.OS === 'ios' && <Announcement role="alert" message={message.text} />}
      <Snackbar
        visible
        role="alert"
        action={message.action && { ...message.action, contentStyle: styles.action }}
        duration={message.action ? SHOWN_MS.withAction : plainMs}
        onDismiss={() => dismissMessage(message.id)}
        elevation={0}
        wrapperStyle={[
          styles.wrapper,
          { bottom },
          isWide && styles.besideSidebar,
          hasRail && styles.besideRail,
        ]}
        style={styles.bar}
      >
        {message.text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: SIZE.dialog, alignSelf: 'center' },
  besideSidebar: { transform: [{ translateX: SIZE.sidebar / 2 }] },
  besideRail: { transform: [{ translateX: (SIZE.sidebar - SIZE.rail) / 2 }] },
  // A message must not swallow a tap meant for what lies under it; its action still takes one.
  plain: { pointerEvents: 'none' },
  withAction: { pointerEvents: 'box-none' },
  bar: { borderRadius: RADIUS.card, pointerEvents: 'box-none' },
  action: { minHeight: SIZE.target },
});
