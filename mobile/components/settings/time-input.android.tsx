import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';

import type { TimeInputProps } from './time-input-props';

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactNode {
  const shown = value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  const choose = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      onValueChange: (_event, time) => onChange(time),
    });

  return (
    <Touchable label={`${label}, ${shown}`} onPress={choose} style={styles.button}>
      <Text variant="label" color="accent">
        {shown}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.sm } });
