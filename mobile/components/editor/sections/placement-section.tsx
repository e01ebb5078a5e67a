import { LONGEST, type Position } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PlacementBoard } from '@/components/editor/placement/placement-board';
import { SPACE } from '@/constants/scales';
import type { DraftValues } from '@/lib/editor/draft-values';

import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { FormSection } from './form-section';
import { useEnds } from '@/components/editor/fields/position-field';

export function PlacementSection({ children }: { children: ReactNode }): ReactNode {
  const { control } = useFormContext<DraftValues>();
  const hasArguments = useWatch({
    control,
    name: 'opinions',
    compute: (slots) => slots.some(({ bullets }) => bullets.some(Boolean)),
  });
  return (
    <FormSection
      title="Placement"
      hint="The bar runs from Left to Right. Where those mean little, name both ends yourself."
    >
      <View style={styles.ends}>
        <View style={styles.end}>
          <DraftTextField
            name="leftLabel"
            label="Left end"
            spokenLabel="Left end (optional)"
            placeholder="Left"
            longest={LONGEST.endLabel}
          />
        </View>
        <View style={styles.end}>
          <DraftTextField
            name="rightLabel"
            label="Right end"
            spokenLabel="Right end (optional)"
            placeholder="Right"
            longest={LONGEST.endLabel}
          />
        </View>
      </View>
      <Board />
      {hasArguments && children}
    </FormSection>
  );
}

function Board(): ReactNode {
  const { control, setValue } = useFormContext<DraftValues>();
  const slots = useWatch({ control, name: 'opinions' });
  const ends = useEnds();

  function place(positions: Position[]): void {
    for (const [index, position] of positions.entries()) {
      setValue(`opinions.${index}.position`, position);
    }
  }

  return <PlacementBoard slots={slots} ends={ends} onPlace={place} />;
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', gap: SPACE.xl },
  end: { flex: 1 },
});
