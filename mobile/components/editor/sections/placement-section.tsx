import { LONGEST, type Position } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { PlacementBoard } from '@/components/editor/placement/placement-board';
import type { DraftValues } from '@/lib/editor/draft-values';

import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { FormSection } from './form-section';
import { useEnds } from '@/components/editor/fields/position-field';

export function PlacementSection({ children }: { children: ReactNode }): ReactNode {
  return (
    <FormSection
      title="Placement"
      hint="The bar runs from Left to Right. Where those mean little, name both ends yourself."
    >
      <DraftTextField name="leftLabel" label="Left end (optional)" longest={LONGEST.endLabel} />
      <DraftTextField name="rightLabel" label="Right end (optional)" longest={LONGEST.endLabel} />
      <Board />
      {children}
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
