import { CODE_DIGITS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { CodeForm } from '@/components/ui/code-form';
import { useConfirmNewsletter, useResendNewsletterCode } from '@/hooks/settings/use-settings';
import { showMessage } from '@/stores/ui/messages';

export function NewsletterCodeForm({ email }: { email: string }): ReactNode {
  const confirm = useConfirmNewsletter();
  const resend = useResendNewsletterCode();

  async function subscribe(code: string): Promise<void> {
    await confirm.mutateAsync({ code });
    showMessage('You will get the next debate by email.');
  }

  return (
    <CodeForm
      label="Confirmation code"
      hint={`We sent ${CODE_DIGITS} digits to ${email}.`}
      submitLabel="Confirm"
      compact
      onSubmit={subscribe}
      onResend={() => resend.mutateAsync()}
    />
  );
}
