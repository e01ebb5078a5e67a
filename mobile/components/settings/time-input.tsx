import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/ui/use-theme';

import type { TimeInputProps } from './time-input-props';

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      value={value}
      onValueChange={(_event, time) => onChange(time)}
      accentColor={colors.accent}
      themeVariant={scheme}
    />
  );
}
