import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { useTheme } from '@/hooks/ui/use-theme';
import { tomorrowMorning } from '@/lib/editor/local-time';

import type { DateTimeInputProps } from './date-time-input-props';

/** iOS picks both in one control, which cannot be empty. */
export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  if (value === null) {
    return (
      <Button
        label="Choose a date and time"
        icon="calendar"
        kind="secondary"
        onPress={() => onChange(tomorrowMorning().toISOString())}
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      value={new Date(value)}
      onValueChange={(_event, moment) => onChange(moment.toISOString())}
      accentColor={colors.accent}
      themeVariant={scheme}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
