import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { savePassword } from '@/hooks/accounts/use-sign-in';
import { schemaResolver, showRefusal } from '@/lib/ui/forms';
import { showMessage } from '@/stores/ui/messages';

import { PasswordField } from './password-field';

const resolver = schemaResolver((schemas) => schemas.passwordChangeSchema);

export function NewPasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const form = useForm({ defaultValues: { password: '' }, resolver });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submit = form.handleSubmit(async ({ password }) => {
    try {
      await savePassword(password);
      showMessage('Password saved. Your other devices are signed out.');
      onSaved();
    } catch (error) {
      showRefusal(error, form);
    }
  });

  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => void submit()}
      />
      <ErrorText message={errors.root?.message} />
      <Button label="Save password" busy={isSubmitting} onPress={() => void submit()} />
    </>
  );
}
