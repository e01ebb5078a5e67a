import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

export type FormFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'counter' | 'ref'
> & {
  control: Control<Values>;
  name: Path<Values>;
  /** Shows a counter. The counting function is passed in, because it is too big for every form. */
  limit?: { most: number; count: (text: string) => number };
  /** Called once the form has the new text. */
  onEdit?: (text: string, before: string) => void;
  onBlur?: () => void;
};

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, limit, onEdit, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const text: string = field.value ?? '';
  return (
    <TextField
      {...rest}
      ref={ref}
      value={text}
      onChangeText={(typed) => {
        onChange(typed);
        onEdit?.(typed, text);
      }}
      onBlur={() => {
        onBlur();
        props.onBlur?.();
      }}
      error={fieldState.error?.message}
      counter={limit && { used: limit.count(text.trim()), most: limit.most }}
    />
  );
}
