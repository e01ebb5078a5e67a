import { MINUTE_MS } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SIZE, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { useTheme } from '@/hooks/ui/use-theme';

import { useFieldBox } from './field-box';
import type { DateTimeInputProps } from './date-time-input-props';

/** What the editor's own clock reads at that moment, as `2030-01-31T09:00`. */
function wallClock(moment: string | null): string {
  if (!moment) return '';
  const date = new Date(moment);
  const shifted = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  return shifted.toISOString().slice(0, 'YYYY-MM-DDTHH:MM'.length);
}

function momentOf(wallClockText: string): string | null {
  const date = new Date(wallClockText);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

export function DateTimeInput({ label, value, invalid, onChange }: DateTimeInputProps): ReactNode {
  const styles = useFieldBox();
  const { colors, scheme } = useTheme();
  // The input shows what was typed: rewriting it would move the caret's segment mid-entry.
  const [typed, setTyped] = useState('');
  const text = momentOf(typed) === value ? typed : wallClock(value);
  const isSkipped = text !== wallClock(value) && Number.parseInt(text) >= 1970;

  return (
    <>
      <View style={[styles.box, invalid && styles.refused]}>
        <input
          type="datetime-local"
          aria-label={label}
          aria-invalid={invalid}
          max="9999-12-31T23:59"
          value={text}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(momentOf(target.value));
          }}
          style={{
            fontFamily: 'inherit',
            fontSize: TYPE.body.fontSize,
            minHeight: SIZE.control,
            paddingInline: SPACE.lg,
            border: 0,
            borderRadius: 'inherit',
            background: 'none',
            color: colors.ink,
            colorScheme: scheme,
          }}
        />
      </View>
      {isSkipped && (
        <Banner
          tone="warning"
          icon="clock"
          message="The clocks go forward that day and skip this time, so it moves on with them."
        />
      )}
    </>
  );
}
