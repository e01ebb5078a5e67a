import { CODE_DIGITS, type User } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';

import { CodeForm } from '@/components/ui/code-form';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { proveAddress, useFirstCode } from '@/hooks/reactions/address-proof';
import { errorMessage } from '@/lib/api/api-error';

type AddressProofFormProps = { user: User; waiting: 'reaction' | 'flag' };

export function AddressProofForm({ user, waiting }: AddressProofFormProps): ReactNode {
  const first = useFirstCode(user.id);
  const [wasResent, setResent] = useState(false);
  const code = `A ${wasResent ? 'new ' : ''}${CODE_DIGITS}-digit code`;

  return (
    <>
      <Text>
        {`Several accounts were made on your network. To keep the tallies fair, confirm your address once, and your ${waiting} will be sent.`}
      </Text>
      <ErrorText message={first.isError && !wasResent ? errorMessage(first.error) : null} />
      <CodeForm
        label="Code"
        hint={first.isSuccess || wasResent ? `${code} is on its way to ${user.email}.` : undefined}
        submitLabel="Confirm and send"
        onSubmit={(typed) => proveAddress(user.id, typed)}
        onResend={() => proveAddress(user.id).then(() => setResent(true))}
      />
    </>
  );
}
