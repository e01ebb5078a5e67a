import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { useCalendar } from '@/hooks/editor/editor-topics';
import type { DraftValues } from '@/lib/editor/draft-values';
import { localDay, dateTimeLabel, timeZoneName } from '@/lib/editor/local-time';

import { FieldAnchor } from './field-anchors';
import { DateTimeInput } from './date-time-input';

const LABEL = 'Date and time';

/** A year that is still being typed reads 0002, 0020 and 0203. */
const isWhole = (moment: string): boolean => new Date(moment).getFullYear() > 1970;

export function DateField({ topicId }: { topicId: string }): ReactNode {
  const { field, fieldState } = useController<DraftValues, 'publishAt'>({ name: 'publishAt' });
  const { value, onChange } = field;
  const thatDay = useCalendar(value && isWhole(value) ? localDay(new Date(value)) : null);
  const other = thatDay?.find(({ id }) => id !== topicId);

  return (
    <FieldAnchor path="publishAt">
      <Text variant="label">{LABEL}</Text>
      <DateTimeInput label={LABEL} value={value} invalid={fieldState.invalid} onChange={onChange} />
      <ErrorText message={fieldState.error?.message} />
      <View style={styles.row}>
        <View style={styles.words}>
          {value ? <Text variant="hintStrong">{dateTimeLabel(value)}</Text> : null}
          <Text variant="hint" color="muted">
            Your time zone: {timeZoneName()}
          </Text>
        </View>
        {value ? (
          <Button
            label="Clear"
            spokenLabel="Clear the date"
            kind="quiet"
            compact
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {other && (
        <Banner
          tone="warning"
          icon="calendar"
          message={`That day already has a topic: “${other.title}”.`}
        />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
