import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { tomorrowMorning } from '@/lib/editor/local-time';

import type { DateTimeInputProps } from './date-time-input-props';

function pick(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android asks for the day, then the time. Leaving either dialog changes nothing. */
export function DateTimeInput({ value, onChange }: DateTimeInputProps): ReactNode {
  async function choose(): Promise<void> {
    const day = await pick('date', value ? new Date(value) : tomorrowMorning());
    const moment = day && (await pick('time', day));
    if (moment) onChange(moment.toISOString());
  }

  return (
    <Button
      label={value ? 'Change the date and time' : 'Choose a date and time'}
      icon="calendar"
      kind="secondary"
      onPress={() => void choose()}
    />
  );
}
