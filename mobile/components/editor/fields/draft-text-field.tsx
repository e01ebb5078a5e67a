import { countCharacters } from '@opinion-spectrum/contract/rules';
import { type ReactNode, useContext } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import type { DraftValues } from '@/lib/editor/draft-values';
import { emptyFields } from '@/lib/editor/slots';

import { FieldAnchor } from './field-anchors';
import { GoToField } from './use-field-focus';

type DraftTextFieldProps = Omit<FormFieldProps<DraftValues>, 'control' | 'limit'> & {
  /** Shows a counter that counts as the server does. */
  longest?: number;
};

/** Return leads to the next text that the topic still needs. */
export function DraftTextField({ longest, ...field }: DraftTextFieldProps): ReactNode {
  const { control, getValues } = useFormContext<DraftValues>();
  const goTo = useContext(GoToField);
  const limit = longest ? { most: longest, count: countCharacters } : undefined;

  function goOn(): void {
    const [next] = emptyFields(getValues(), field.name);
    if (next) goTo(next);
    else Keyboard.dismiss();
  }

  return (
    <FieldAnchor path={field.name}>
      <FormField
        control={control}
        limit={limit}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={goOn}
        submitBehavior="submit"
        // The web's way to make Return submit a field of several lines. Phones go by the line above.
        blurOnSubmit
        {...field}
      />
    </FieldAnchor>
  );
}
