import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Text } from './text';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label alone is ambiguous. It should contain the label. */
  spokenLabel?: string;
  kind?: 'primary' | 'secondary' | 'quiet';
  destructive?: boolean;
  icon?: IconSource;
  iconAfter?: boolean;
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LARGEST_LABEL_SCALE = 1.5;

/** Paper's own Button cuts a label off after one line, and on iOS splits its style between two views. */
export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', icon, compact, busy, disabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const hue = props.destructive ? 'warning' : 'accent';
  const enabledInk = kind === 'primary' ? 'onAccent' : hue;
  const ink = disabled ? 'muted' : enabledInk;
  const fill = colors[disabled ? 'hairline' : hue];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={props.spokenLabel ?? label}
      onPress={() => !busy && props.onPress()}
      disabled={disabled}
      style={[
        styles.button,
        kind === 'primary' && { backgroundColor: fill },
        kind === 'secondary' && [styles.outlined, { borderColor: fill }],
        props.style,
      ]}
    >
      <View
        style={[
          styles.content,
          kind === 'quiet' && styles.quiet,
          compact && styles.compact,
          props.iconAfter && styles.reversed,
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {icon && !busy && <Icon source={icon} color={ink} />}
        <Text
          variant="button"
          color={ink}
          centered
          maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const useStyles = themedStyles(() => ({
  button: { borderRadius: RADIUS.card, minWidth: SIZE.target, maxWidth: '100%' },
  outlined: { borderWidth: BORDER.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
  },
  quiet: { paddingHorizontal: SPACE.md },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg },
  reversed: { flexDirection: 'row-reverse' },
  label: { userSelect: 'none' },
}));
