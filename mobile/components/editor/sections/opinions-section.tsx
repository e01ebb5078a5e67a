import { POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import type { DraftValues } from '@/lib/editor/draft-values';

import { FormSection } from './form-section';
import { OpinionSlot } from './opinion-slot';

export function OpinionsSection(): ReactNode {
  const { fields, remove } = useFieldArray<DraftValues, 'opinions', 'key'>({
    name: 'opinions',
    keyName: 'key',
  });
  // A draft made through the API may hold spare opinions.
  const hasSpares = fields.length > POSITIONS.length;

  return (
    <FormSection
      title="Opinions"
      hint="Four arguments, in any order. Sum each up as its author would."
    >
      {fields.map(({ key }, index) => (
        <OpinionSlot key={key} index={index} onRemove={hasSpares ? remove : undefined} />
      ))}
    </FormSection>
  );
}
