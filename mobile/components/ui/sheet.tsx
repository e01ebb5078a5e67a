import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
};

/** A bottom sheet, or a centred dialog in a roomy window. The modal traps focus and takes Escape. */
export function Sheet({ visible, title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const { isRoomy } = useLayout();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();

  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      animationType={isStill ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isRoomy && styles.centred, { paddingTop: insets.top + SPACE.xl }]}
      >
        {/* Not Paper's Surface: on iOS that is two views, and only the inner gets `zIndex`. */}
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isRoomy ? styles.dialog : { paddingBottom: insets.bottom }]}
        >
          {!isRoomy && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text variant="cardTitle" heading={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.canvas,
  },
  dialog: {
    width: SIZE.dialog,
    marginBottom: SPACE.xl,
    padding: SPACE.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER.thin,
    borderColor: colors.hairline,
  },
  handle: {
    ...SIZE.handle,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.cardBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.xs,
    paddingStart: SPACE.lg,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
