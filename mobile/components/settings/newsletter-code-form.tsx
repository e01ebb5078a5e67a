import { NEWSLETTER_CODE_DIGITS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormField } from '@/components/ui/form-field';
import { SPACE } from '@/constants/scales';
import { useConfirmNewsletter, useResendNewsletterCode } from '@/hooks/settings/use-settings';
import { schemaResolver, showRefusal } from '@/lib/ui/forms';
import { showMessage } from '@/stores/messages';

const resolver = schemaResolver((schemas) => schemas.newsletterCodeSchema);

export function NewsletterCodeForm({ email }: { email: string }): ReactNode {
  const form = useForm({ defaultValues: { code: '' }, resolver });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const confirm = useConfirmNewsletter();
  const resend = useResendNewsletterCode();
  const onError = (error: unknown): void => showRefusal(error, form);

  const submit = form.handleSubmit((body) =>
    confirm
      .mutateAsync(body)
      .then(() => showMessage('You will get the next debate by email.'), onError),
  );

  function onResent(): void {
    form.reset();
    showMessage('A new code is on its way.');
  }

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="code"
        label="Confirmation code"
        hint={`We sent ${NEWSLETTER_CODE_DIGITS} digits to ${email}.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <ErrorText message={errors.root?.message} />
      <View style={styles.buttons}>
        <Button label="Confirm" compact busy={isSubmitting} onPress={() => void submit()} />
        <Button
          label="Send a new code"
          kind="quiet"
          compact
          busy={resend.isPending}
          onPress={() => resend.mutate(undefined, { onSuccess: onResent, onError })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingVertical: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
