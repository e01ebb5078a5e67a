import {
  CODE_DIGITS,
  LINK_MINUTES,
  type LinkProof,
  type LinkRequest,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { requestEmailLink } from '@/hooks/accounts/use-sign-in';

import { AccountFrame } from './account-frame';
import { CodeForm } from '@/components/ui/code-form';

type CheckEmailProps = {
  request: LinkRequest;
  onCode: (proof: LinkProof) => Promise<unknown>;
  onStartOver?: () => void;
};

export function CheckEmail({ request, onCode, onStartOver }: CheckEmailProps): ReactNode {
  const { email, purpose } = request;
  const isForPassword = purpose === 'new_password';
  const aim = isForPassword ? 'set a new password' : 'sign in';
  return (
    <AccountFrame
      title={isForPassword ? 'Password' : 'Sign in'}
      heading="Check your email"
      lead={`A ${CODE_DIGITS}-digit code and a link are on their way to ${email}. Use either within ${LINK_MINUTES} minutes to ${aim}.`}
      backTo="/"
    >
      <CodeForm
        label="Code"
        submitLabel="Continue"
        onSubmit={(code) => onCode({ email, code })}
        onResend={() => requestEmailLink(request)}
      />
      {onStartOver && <Button label="Start over" kind="quiet" onPress={onStartOver} />}
    </AccountFrame>
  );
}
