import { type Ends, positionLabel, POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RadioChip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FieldAnchor } from './field-anchors';

export function useEnds(): Ends {
  const [left, right] = useWatch<DraftValues, ['leftLabel', 'rightLabel']>({
    name: ['leftLabel', 'rightLabel'],
  });
  return { leftLabel: left.trim(), rightLabel: right.trim() };
}

export function PositionField({ index }: { index: number }): ReactNode {
  const name = `opinions.${index}.position` as const;
  const { field, fieldState } = useController<DraftValues, typeof name>({ name });
  const { value, onChange } = field;
  const ends = useEnds();

  return (
    <FieldAnchor path={name}>
      <Text variant="label">Position</Text>
      <View role="radiogroup" aria-label={`Opinion ${index + 1} position`} style={styles.choices}>
        {POSITIONS.map((position) => (
          <RadioChip
            key={position}
            label={`${position} · ${positionLabel(position, ends)}`}
            selected={position === value}
            onPress={() => onChange(position)}
          />
        ))}
      </View>
      <ErrorText message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
