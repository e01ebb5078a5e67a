import { LINK_MINUTES, type LinkSession } from '@opinion-spectrum/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useEmailSignIn } from '@/hooks/accounts/use-sign-in';
import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { showMessage } from '@/stores/ui/messages';
import { useUser } from '@/stores/accounts/session';
import { pendingReturn, returnFromSignIn } from '@/stores/accounts/sign-in-return';

import { AccountFrame } from './account-frame';
import { OpenInApp } from './open-in-app';
import { offersPassword, PasswordOffer } from './password-offer';

export function VerifyScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  // On a phone, a second link arrives at the screen that is showing the first.
  return <LinkConfirmation key={String(token)} token={token} />;
}

/** Nothing is sent until the reader taps, so a mail scanner cannot use the link up. */
function LinkConfirmation({ token }: { token?: string }): ReactNode {
  const [origin] = useState(pendingReturn);
  const user = useUser();
  const signIn = useEmailSignIn();
  const leave = (): void => returnFromSignIn(origin.path);

  function onSuccess(session: LinkSession): void {
    if (offersPassword(session)) return;
    leave();
    showMessage(`Signed in as ${session.user.email}.`, {
      label: 'Set a password',
      onPress: () => router.push('/settings/password'),
    });
  }

  if (signIn.data && offersPassword(signIn.data))
    return <PasswordOffer session={signIn.data} returnTo={origin.path} />;

  if (!token || hasStatus(signIn.error, 422)) {
    const lead = `A link works once, for ${LINK_MINUTES} minutes, and only when it is copied whole.`;
    return (
      <AccountFrame title="Sign in" heading="This link no longer works" lead={lead} backTo="/">
        {user ? (
          <Button label="Carry on reading" onPress={leave} />
        ) : (
          <Button label="Get a new link" onPress={() => router.dismissTo('/sign-in')} />
        )}
      </AccountFrame>
    );
  }

  const lead =
    user && !signIn.isSuccess
      ? `You are signed in as ${user.email}. Confirming signs you in with the address that got this link.`
      : 'Confirm that you asked for this link.';
  return (
    <AccountFrame title="Sign in" heading="One more tap" lead={lead} backTo="/">
      <ErrorText message={signIn.error && errorMessage(signIn.error)} />
      <Button
        label="Confirm sign-in"
        busy={signIn.isPending || signIn.isSuccess}
        onPress={() => signIn.mutate({ token }, { onSuccess })}
      />
      <OpenInApp token={token} />
    </AccountFrame>
  );
}
