import type { ReactNode } from 'react';

import { CheckMark } from '@/components/ui/check-mark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconSource } from '@/constants/glyphs';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/scales';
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
      <CheckMark checked={checked} />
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
}));
