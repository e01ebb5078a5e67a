import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { SIZE, SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';
import { haptics } from '@/lib/platform/haptics';

import { switchLook } from './switch-look';
import { Text } from './text';

type SwitchRowProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** With less room, as in a zoomed browser, the switch goes under the words. */
const NARROWEST_WORDS = 120;

/** The whole row takes a tap. The keyboard and screen readers meet only the switch. */
export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { label, value, hint } = props;
  const { colors } = useTheme();

  function flip(): void {
    haptics.tick();
    props.onChange(!value);
  }

  return (
    <View style={[styles.row, props.style]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={flip}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="hint" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        // The phone's switch does not read `aria-label`.
        accessibilityLabel={label}
        accessible
        value={value}
        onValueChange={flip}
        style={styles.switch}
        {...switchLook(colors, value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: SIZE.target,
  },
  // On iOS a switch goes to the top of its row unless told otherwise.
  switch: { alignSelf: 'center' },
  words: {
    flexGrow: 1,
    flexBasis: NARROWEST_WORDS,
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    pointerEvents: 'none',
  },
});
