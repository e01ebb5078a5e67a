import { FACT_COUNT, LONGEST, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { blankFact, type DraftValues } from '@/lib/editor/draft-values';

import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { FormSection } from './form-section';
import { RemoveButton } from '@/components/editor/fields/remove-button';

export function FactsSection(): ReactNode {
  const { fields, append, remove } = useFieldArray<DraftValues, 'facts'>({ name: 'facts' });

  return (
    <FormSection
      title={WORDING.quickFacts}
      hint={`${FACT_COUNT.fewest} to ${FACT_COUNT.most} facts that every side would accept.`}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <DraftTextField
            name={`facts.${index}.text`}
            label={`Fact ${index + 1}`}
            longest={LONGEST.fact}
            multiline
          />
          <DraftTextField
            {...LINK_KEYBOARD}
            name={`facts.${index}.sourceUrl`}
            label="Source link (optional)"
            spokenLabel={`Fact ${index + 1} source link (optional)`}
          />
          {fields.length > FACT_COUNT.fewest && (
            <RemoveButton
              thing={`fact ${index + 1}`}
              path={`facts.${index}`}
              onRemove={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < FACT_COUNT.most && (
        <Button
          label="Add a fact"
          icon="add"
          kind="secondary"
          onPress={() => append(blankFact())}
        />
      )}
    </FormSection>
  );
}
