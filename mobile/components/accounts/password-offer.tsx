import type { LinkSession } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { returnFromSignIn } from '@/stores/accounts/sign-in-return';

import { AccountFrame } from './account-frame';
import { NewPasswordForm } from './new-password-form';

const PASSWORD_CANCELLED =
  'This email was the first proof that the address is yours, so the password set before it no longer works. Choose one now, or keep signing in by email.';

export function offersPassword(session?: LinkSession): boolean {
  return session?.purpose === 'new_password' || session?.passwordCancelled === true;
}

/** The last step of a sign-in by link or code that was for a new password, or cancelled the old one. */
export function PasswordOffer({
  session,
  returnTo,
}: {
  session: LinkSession;
  returnTo: string;
}): ReactNode {
  const lead = session.passwordCancelled
    ? PASSWORD_CANCELLED
    : `You are signed in as ${session.user.email}.`;
  const leave = (): void => returnFromSignIn(returnTo);
  return (
    <AccountFrame title="Password" heading="Set a new password" lead={lead} backTo={returnTo}>
      <NewPasswordForm onSaved={leave} />
      <Button label="Not now" kind="quiet" onPress={leave} />
    </AccountFrame>
  );
}
