import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZE } from '@/constants/scales';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

type KeyEvent = { key: string; preventDefault: () => void };

/** The base of every custom control: labelled, big enough for a thumb, and dimmed when pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactNode {
  // A browser gives Space to buttons only, and Enter on a link to its href, which these lack.
  function onKeyDown(event: KeyEvent): void {
    if (disabled || event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      // iOS has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role !== 'button' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
