import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { WRAPPING_LABEL } from './wrapping-label';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label alone is ambiguous. It should contain the label. */
  spokenLabel?: string;
  kind?: keyof typeof MODES;
  destructive?: boolean;
  icon?: IconSource;
  iconAfter?: boolean;
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Its place and size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const MODES = { primary: 'contained', secondary: 'outlined', quiet: 'text' } as const;
const LARGEST_LABEL_SCALE = 1.5;

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', icon, compact, busy, disabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const hue = props.destructive ? 'warning' : 'accent';
  const ink = kind === 'primary' ? 'onAccent' : hue;
  const glyph = icon && (() => <Icon source={icon} color={disabled ? 'muted' : ink} />);
  // Paper's own spinner is a progress bar without a name.
  const spinner = (): ReactNode => <ActivityIndicator aria-hidden color={colors[ink]} />;

  // On iOS Paper splits a style between two views, so layout goes on a view of our own.
  return (
    <View style={[styles.frame, props.style]}>
      <PaperButton
        mode={MODES[kind]}
        accessibilityLabel={props.spokenLabel ?? label}
        onPress={() => !busy && props.onPress()}
        disabled={disabled}
        icon={busy ? spinner : glyph}
        buttonColor={kind === 'primary' ? colors[hue] : undefined}
        textColor={colors[ink]}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        testID={props.testID}
        style={[
          styles.button,
          kind === 'secondary' && !disabled && [styles.outlined, { borderColor: colors[hue] }],
        ]}
        contentStyle={[compact ? styles.short : styles.tall, props.iconAfter && styles.reversed]}
        labelStyle={[styles.label, compact && !icon && !busy && styles.tightLabel]}
      >
        {label}
      </PaperButton>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  frame: { maxWidth: '100%' },
  button: { borderRadius: RADIUS.card },
  outlined: { borderWidth: BORDER.control },
  tall: { minHeight: SIZE.control },
  short: { minHeight: SIZE.target },
  reversed: { flexDirection: 'row-reverse' },
  label: { ...TYPE.button, ...WRAPPING_LABEL },
  tightLabel: { marginHorizontal: SPACE.lg },
}));
