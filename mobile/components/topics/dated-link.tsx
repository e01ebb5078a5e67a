import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { useToday } from '@/hooks/topics/use-today';
import { dayLabel } from '@/lib/ui/dates';

type DatedLinkProps = { at: string; title: string; onPress: () => void };

/** A debate's title under a day, as a link. */
export function DatedLink({ at, title, onPress }: DatedLinkProps): ReactNode {
  const day = dayLabel(at, useToday());
  return (
    <Touchable role="link" label={`${day}: ${title}`} onPress={onPress} style={styles.link}>
      <View style={styles.line}>
        <Text variant="overline" color="accent">
          {day}
        </Text>
        <Icon source="chevronRight" color="accent" />
      </View>
      <Text variant="label">{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACE.xxs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
