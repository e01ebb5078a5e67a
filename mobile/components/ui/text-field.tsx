import { type ReactNode, type Ref, useId, useState } from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';

import { ErrorText } from './error-text';
import { Icon } from './icon';
import { Text } from './text';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'maxLength'> & {
  label: string;
  /** For a field whose label repeats on the screen. It should contain the label. */
  spokenLabel?: string;
  labelHidden?: boolean;
  /** Starts one line high, and grows with its text. */
  wraps?: boolean;
  hint?: string;
  error?: string;
  /** Characters used and allowed. Typing past the limit is shown, never cut off. */
  counter?: { used: number; most: number };
  icon?: IconSource;
  /** A control inside the field's far end. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({ wraps, ...props }: TextFieldProps): ReactNode {
  const { label, spokenLabel, labelHidden, hint, error, counter, icon, trailing, style, ...input } =
    props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();

  return (
    <View style={[styles.field, style]}>
      {!labelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {counter && (
            <Text variant="hint" color={counter.used > counter.most ? 'warning' : 'muted'}>
              {`${counter.used}/${counter.most}`}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.box, !!error && styles.refused, isFocused && styles.focused]}>
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={spokenLabel ?? label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          multiline={wraps}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            (wraps || input.multiline) && styles.wrapping,
            input.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
      <ErrorText id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="hint" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  refused: { borderColor: colors.warning },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: BORDER.thick,
    outlineOffset: -BORDER.thin,
    outlineColor: colors.accent,
  },
  icon: { paddingStart: SPACE.lg, marginEnd: -SPACE.sm },
  input: {
    ...TYPE.body,
    // iOS sets a single line off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    color: colors.ink,
  },
  multiline: { minHeight: SIZE.textArea },
  wrapping: {
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
