import { FACT_COUNT, LONGEST, WORDING } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACE } from '@/constants/scales';
import { blankFact, type DraftValues } from '@/lib/editor/draft-values';
import { spreadPaste } from '@/lib/editor/pasted-list';

import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { FormSection } from './form-section';
import { RemoveButton } from '@/components/editor/fields/remove-button';

export function FactsSection(): ReactNode {
  const { fields, append, remove } = useFieldArray<DraftValues, 'facts'>({ name: 'facts' });
  const { getValues, setValue } = useFormContext<DraftValues>();

  function spread(at: number): void {
    const texts = getValues('facts').map(({ text }) => text);
    spreadPaste(texts, at, FACT_COUNT.most)?.forEach((text, place) => {
      if (place < texts.length) setValue(`facts.${place}.text`, text);
      else append({ ...blankFact(), text }, { shouldFocus: false });
    });
  }

  return (
    <FormSection
      title={WORDING.quickFacts}
      hint={`${FACT_COUNT.fewest} to ${FACT_COUNT.most} facts that every side would accept.`}
    >
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.fact}>
          <DraftTextField
            name={`facts.${index}.text`}
            label={`Fact ${index + 1}`}
            longest={LONGEST.fact}
            onEdit={() => spread(index)}
            wraps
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
        </View>
      ))}
      {fields.length < FACT_COUNT.most && (
        <Button
          label="Add a fact"
          icon="add"
          kind="secondary"
          compact
          onPress={() => append(blankFact())}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({ fact: { gap: SPACE.sm } });
