import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { ErrorText } from './error-text';
import { FormField } from './form-field';
import { SPACE } from '@/constants/scales';
import { schemaResolver, showRefusal } from '@/lib/ui/forms';
import { showMessage } from '@/stores/ui/messages';

const resolver = schemaResolver((schemas) => schemas.codeEntrySchema);

type CodeFormProps = {
  label: string;
  hint?: string;
  submitLabel: string;
  /** Puts small buttons in a row, for a form inside a card. */
  compact?: boolean;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
};

/** Takes a mailed code, typed, pasted or autofilled. */
export function CodeForm(props: CodeFormProps): ReactNode {
  const { label, hint, submitLabel, compact, onSubmit, onResend } = props;
  const form = useForm({ defaultValues: { code: '' }, resolver });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [isResending, setResending] = useState(false);
  const onError = (error: unknown): void => showRefusal(error, form);

  function submit(): void {
    // A code works once, so a second Enter would be refused.
    if (!isSubmitting) void form.handleSubmit(({ code }) => onSubmit(code).catch(onError))();
  }

  async function resend(): Promise<void> {
    setResending(true);
    await onResend().then(() => {
      form.reset();
      showMessage('A new code is on its way.');
    }, onError);
    setResending(false);
  }

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="code"
        label={label}
        hint={hint}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorText message={errors.root?.message} />
      <View style={[styles.buttons, compact && styles.row]}>
        <Button label={submitLabel} compact={compact} busy={isSubmitting} onPress={submit} />
        <Button
          label="Send a new code"
          kind={compact ? 'quiet' : 'secondary'}
          compact={compact}
          busy={isResending}
          onPress={() => void resend()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingVertical: SPACE.sm },
  buttons: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
