import type { ReactionResult } from '@opinion-spectrum/contract';
import { useEffect } from 'react';

import {
  accountDeleted,
  signedOut,
  signInCancelled,
  signOutWarnings,
} from '@/lib/accounts/account-events';
import { accountApi } from '@/lib/api/client';
import { deviceStorage } from '@/lib/device/device-storage';
import { queryClient } from '@/lib/api/query-client';
import { saveQueries } from '@/lib/api/query-persistence';
import { GUEST, type Tap, TAP_PREFIX } from '@/lib/reactions/tap-queue';
import { type DropReason, startTapSender } from '@/lib/reactions/tap-sender';
import { showMessage } from '@/stores/messages';
import { deviceMoment, noteDelay, serverClock, tapQueue } from '@/stores/reaction-queue';
import { currentSession, onUserChange } from '@/stores/session';

import { recordResult, recordSentElsewhere } from './reaction-cache';

const DROPPED: Record<DropReason, string> = {
  gone: "An opinion that you reacted to is gone, so that reaction wasn't saved.",
  expired: "A debate that you reacted to was withdrawn, so that reaction wasn't saved.",
  refused: "The server didn't accept one of your reactions. Please choose it again.",
};

const signedInId = (): string | undefined => currentSession()?.user.id;

function unsentWarning(userId: string): string | null {
  const count = tapQueue.store.getState().taps.filter((tap) => tap.owner === userId).length;
  if (count === 0) return null;
  return count === 1
    ? "One reaction hasn't been sent yet. Signing out discards it."
    : `${count} reactions haven't been sent yet. Signing out discards them.`;
}

function keepResult(tap: Tap, result: ReactionResult): void {
  if (tap.owner !== signedInId()) return;
  recordResult(tap, result);
  // Saved before the tap leaves the disk, so that a restart finds the choice in one or the other.
  saveQueries();
}

function welcomeAccount(): void {
  const userId = signedInId();
  if (!userId) return;
  tapQueue.adoptGuestTap(userId, deviceMoment());
  // Learnt now for taps made offline later. If this fails, sending asks again.
  serverClock.now().catch(() => undefined);
}

deviceStorage.watch(TAP_PREFIX, () => {
  const taken = tapQueue.reload();
  taken.filter((tap) => tap.owner === signedInId()).forEach(recordSentElsewhere);
});

/** Drains the reaction queue, and keeps it in step with who is signed in. */
export function useReactionSender(): void {
  useEffect(() => {
    tapQueue.reload();
    welcomeAccount();
    const sender = startTapSender({
      queue: tapQueue,
      clock: serverClock,
      queryClient,
      signedInId,
      put: (tap, request) =>
        accountApi.put(`/opinions/${tap.opinionId}/reaction`, request, { userId: tap.owner }),
      onAccepted: keepResult,
      onDelayed: noteDelay,
      onDropped: (tap, reason) => tap.owner === signedInId() && showMessage(DROPPED[reason]),
    });
    const endings = [
      sender.stop,
      onUserChange(() => {
        welcomeAccount();
        sender.update();
      }),
      signInCancelled.add(() => tapQueue.removeAllOf(GUEST)),
      signOutWarnings.add(unsentWarning),
      signedOut.add(tapQueue.removeAllOf),
      accountDeleted.add(tapQueue.removeAllOf),
    ];
    return () => endings.forEach((end) => end());
  }, []);
}
