import { type Href, router } from 'expo-router';
import { type ReactNode, type Ref, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER, GUTTER, SIZE, SPACE } from '@/constants/scales';
import { useHardwareBack } from '@/hooks/ui/use-hardware-back';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useWindowTitle } from '@/hooks/ui/use-window-title';

import { IconButton } from './icon-button';
import { Text } from './text';

type ScreenProps = {
  title: string;
  /** The browser tab's title, where it differs from the heading. */
  windowTitle?: string;
  /** Marks a stacked screen. Back leads here when a link opened the screen directly. */
  backTo?: string;
  onBack?: () => void;
  /** Controls at the header's far end. */
  actions?: ReactNode;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False gives the children the whole area, without padding, to scroll or page as they like. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
};

const SCROLL_REPORT_MS = 50;

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback as Href);
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, backTo, header, footer, scroll = true, scrollRef, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setScrolled] = useState(false);
  useWindowTitle(props.windowTitle ?? title);
  useHardwareBack(backTo);

  // Under a tab, the tab bar already clears the home bar.
  const safeArea = { paddingTop: insets.top, paddingBottom: backTo ? insets.bottom : 0 };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header === undefined ? <ScreenHeader {...props} isScrolled={isScrolled} /> : header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={SCROLL_REPORT_MS}
            refreshControl={props.refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScreenHeader(props: ScreenProps & { isScrolled: boolean }): ReactNode {
  const { title, backTo, onBack, actions, isScrolled } = props;
  const styles = useStyles();
  if (backTo === undefined) {
    return (
      <View style={[styles.header, styles.tabHeader, isScrolled && styles.ruled]}>
        <Text variant="pageTitle" color="accent" heading={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.stackHeader, styles.ruled]}>
      <IconButton icon="back" label="Back" onPress={onBack ?? (() => goBack(backTo))} />
      <Text variant="section" heading={1} centered style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.header,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.canvas,
  },
  ruled: { borderBottomColor: colors.hairline },
  tabHeader: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  stackHeader: { paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: SIZE.target },
  content: { gap: SPACE.lg, padding: GUTTER, paddingBottom: SPACE.xxl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.hairline,
  },
}));
