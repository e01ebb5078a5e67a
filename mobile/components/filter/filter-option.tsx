import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconSource } from '@/constants/glyphs';
import { BORDER, ICON_SIZE, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type FilterOptionProps = {
  label: string;
  icon: IconSource;
  /** Unknown until the server has been reached once. */
  count: number | undefined;
  checked: boolean;
  onPress: () => void;
};

export function FilterOption({
  label,
  icon,
  count,
  checked,
  onPress,
}: FilterOptionProps): ReactNode {
  const styles = useStyles();
  const spokenCount = count === undefined ? '' : `, ${count} ${count === 1 ? 'topic' : 'topics'}`;
  return (
    <Touchable
      role="checkbox"
      label={label + spokenCount}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.checkedOption]}
    >
      <Icon source={icon} size="lg" color={checked ? 'accent' : 'muted'} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" color="muted" style={styles.count}>
        {count}
      </Text>
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon source="check" size="sm" color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER.thin,
    borderColor: colors.hairline,
  },
  checkedOption: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  label: { flex: 1 },
  count: { flexShrink: 0 },
  box: {
    width: ICON_SIZE.lg,
    height: ICON_SIZE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.sm,
    borderWidth: BORDER.control,
    borderColor: colors.outline,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
