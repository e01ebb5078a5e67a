import { countCharacters } from '@opinion-spectrum/contract/rules';
import type { ReactNode } from 'react';
import { type Path, useFormContext } from 'react-hook-form';

import { FormField } from '@/components/ui/form-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FieldAnchor } from './field-anchors';

type DraftTextFieldProps = Omit<TextFieldProps, 'ref'> & {
  name: Path<DraftValues>;
  /** Shows a counter that counts as the server does. */
  longest?: number;
};

export function DraftTextField({ longest, ...field }: DraftTextFieldProps): ReactNode {
  const { control } = useFormContext<DraftValues>();
  const limit = longest ? { most: longest, count: countCharacters } : undefined;
  return (
    <FieldAnchor path={field.name}>
      <FormField control={control} limit={limit} autoComplete="off" {...field} />
    </FieldAnchor>
  );
}
