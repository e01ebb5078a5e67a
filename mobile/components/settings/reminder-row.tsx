import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/scales';
import { setReminderTime, useReminderTime } from '@/stores/notices/reminder-time';

import { TimeInput } from './time-input';

const LABEL = 'Daily reminder';

export function ReminderRow(): ReactNode {
  const { hour, minute } = useReminderTime();
  return (
    <View style={styles.row}>
      <Text variant="label">{LABEL}</Text>
      <TimeInput
        label={LABEL}
        // A fixed day, since a clock change today might skip the chosen time.
        value={new Date(new Date().getFullYear(), 0, 15, hour, minute)}
        onChange={(time) => setReminderTime({ hour: time.getHours(), minute: time.getMinutes() })}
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
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: SIZE.target,
  },
});
