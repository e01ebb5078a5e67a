import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useUser } from '@/stores/accounts/session';
import { useUnprovenTaps } from '@/stores/reactions/address-proof';

import { AddressProofForm } from './address-proof-form';

/** Opens by itself once for each waiting tap. The button brings it back. */
export function AddressProofPrompt({ tapId }: { tapId: string }): ReactNode {
  const user = useUser();
  const isAsking = useUnprovenTaps((taps) => taps[tapId] === 'asking');
  const isFocused = useIsFocused();

  return (
    <>
      <Button
        label="Enter code"
        kind="quiet"
        compact
        onPress={() => useUnprovenTaps.setState({ [tapId]: 'asking' })}
      />
      <Sheet
        visible={isAsking && isFocused}
        title="Confirm your email"
        onClose={() => useUnprovenTaps.setState({ [tapId]: 'dismissed' })}
      >
        {user && <AddressProofForm user={user} waiting="reaction" />}
      </Sheet>
    </>
  );
}
