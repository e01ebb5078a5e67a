import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { goBack } from '@/components/ui/screen';
import { useEmailLinkRequest, useEmailSignIn } from '@/hooks/accounts/use-sign-in';
import { errorMessage } from '@/lib/api/api-error';
import { useMaySetPassword } from '@/stores/accounts/email-link';
import { useUser } from '@/stores/accounts/session';
import { rememberReturn } from '@/stores/accounts/sign-in-return';

import { AccountFrame } from './account-frame';
import { CheckEmail } from './check-email';
import { NewPasswordForm } from './new-password-form';

export function PasswordScreen(): ReactNode {
  const email = useUser()?.email;
  const maySet = useMaySetPassword();
  const link = useEmailLinkRequest();
  const signIn = useEmailSignIn();
  if (!email) return <Redirect href="/settings" />;
  if (link.isSuccess && !maySet)
    return <CheckEmail request={link.variables} onCode={signIn.mutateAsync} />;

  const lead = maySet
    ? `Use it to sign in as ${email}.`
    : `First prove that ${email} is yours, by a link or code that we send there.`;

  return (
    <AccountFrame title="Password" heading="Set a password" lead={lead} backTo="/settings">
      {maySet ? (
        <NewPasswordForm onSaved={() => goBack('/settings')} />
      ) : (
        <>
          <ErrorText message={link.error && errorMessage(link.error)} />
          <Button
            label="Email me a link"
            icon="mail"
            busy={link.isPending}
            onPress={() => {
              rememberReturn('/settings');
              link.mutate({ email, purpose: 'new_password' });
            }}
          />
        </>
      )}
    </AccountFrame>
  );
}
