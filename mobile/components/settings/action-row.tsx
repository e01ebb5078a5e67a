import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';

type ActionRowProps = {
  label: string;
  onPress: () => void;
  color?: 'ink' | 'accent' | 'warning';
  /** Shows a chevron. */
  opensScreen?: boolean;
  disabled?: boolean;
};

export function ActionRow({ color = 'ink', opensScreen, ...control }: ActionRowProps): ReactNode {
  return (
    <Touchable {...control} style={styles.row}>
      <Text variant="label" color={color}>
        {control.label}
      </Text>
      {opensScreen && <Icon source="chevronRight" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
});
