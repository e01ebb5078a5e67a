import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useEmailLinkRequest } from '@/hooks/accounts/use-sign-in';
import { errorMessage } from '@/lib/api/api-error';
import { LINK_MINUTES } from '@/stores/email-link';
import { showMessage } from '@/stores/messages';

import { AccountFrame } from './account-frame';

type LinkSentProps = { email: string; forPassword: boolean; onChange?: () => void };

export function LinkSent({ email, forPassword, onChange }: LinkSentProps): ReactNode {
  const resend = useEmailLinkRequest();
  const purpose = forPassword ? 'set a new password' : 'sign in';
  const onSuccess = (): void => showMessage('A new link is on its way.');
  return (
    <AccountFrame
      title={forPassword ? 'Password' : 'Sign in'}
      heading="Check your email"
      lead={`We sent a link to ${email}. Open it within ${LINK_MINUTES} minutes to ${purpose}. It works once.`}
      backTo="/"
    >
      <ErrorText message={resend.error && errorMessage(resend.error)} />
      <Button
        label="Send it again"
        kind="secondary"
        busy={resend.isPending}
        onPress={() => resend.mutate({ email, forPassword }, { onSuccess })}
      />
      {onChange && <Button label="Start over" kind="quiet" onPress={onChange} />}
    </AccountFrame>
  );
}
