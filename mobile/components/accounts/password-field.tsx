import { SHORTEST } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/scales';

type PasswordFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  isNew: boolean;
  onSubmitEditing: () => void;
};

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: PasswordFieldProps<Values>): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      {...field}
      hint={isNew ? `At least ${SHORTEST.password} characters.` : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide characters' : 'Show characters'}
          color="muted"
          onPress={() => setShown(!isShown)}
          style={styles.reveal}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ reveal: { marginEnd: SPACE.xs } });
