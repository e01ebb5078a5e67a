import { type ReactionResult, spectrumPath } from '@opinion-spectrum/contract';
import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshTopics, topicsChanged } from '@/hooks/topics/topic-queries';
import {
  accountDeleted,
  addressProven,
  signedOut,
  signInCancelled,
  signOutWarnings,
} from '@/lib/accounts/account-events';
import { isSignInPath } from '@/lib/accounts/in-app-path';
import { accountApi } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { saveQueries } from '@/lib/api/query-persistence';
import { deviceStorage } from '@/lib/device/device-storage';
import { opinionPathOf, TAP_MESSAGES } from '@/lib/reactions/tap-messages';
import { type Tap, TAP_PREFIX } from '@/lib/reactions/tap-queue';
import { type DropReason, startTapSender } from '@/lib/reactions/tap-sender';
import { type Message, showMessage } from '@/stores/ui/messages';
import { useUnprovenTaps } from '@/stores/reactions/address-proof';
import { heldTaps, markHeld, serverClock, tapQueue } from '@/stores/reactions/reaction-queue';
import { currentSession, onUserChange } from '@/stores/accounts/session';
import { lastShownPath } from '@/stores/accounts/sign-in-return';

import { discardGuestTap, settleGuestTap } from './guest-tap';
import { cacheResult, cacheSentElsewhere, refreshChoices } from './reaction-cache';

/** A message with a button stays long enough to be read. */
const DISMISS = { label: 'OK', onPress: (): void => undefined };

const openAction = (tap: Tap): Message['action'] => ({
  label: 'Open',
  onPress: () => router.navigate(opinionPathOf(tap)),
});

const signedInId = (): string | undefined => currentSession()?.user.id;

/** Drains the reaction queue, and keeps it in step with who is signed in. */
export function useReactionSender(): void {
  useEffect(() => {
    const sender = startTapSender({
      queue: tapQueue,
      clock: serverClock,
      queryClient,
      signedInId,
      put: ({ opinionId: id, owner: userId }, body) =>
        accountApi('PUT /opinions/:id/reaction', { params: { id }, body, userId }),
      onAccepted,
      onHeld,
      onUnproven,
      onDropped,
    });

    function followAccount(): void {
      settleGuestTap(signedInId());
      sender.update();
      // Read now for taps made offline later. If this fails, sending asks again.
      if (signedInId()) serverClock.now().catch(() => undefined);
    }
    followAccount();

    const subscriptions = [
      sender.stop,
      onUserChange(followAccount),
      topicsChanged.add(() => sender.retryNow(heldTaps())),
      topicsChanged.add(() => refreshChoices(signedInId())),
      addressProven.add(() => sender.retryNow(tapQueue.store.getState().taps)),
      signInCancelled.add(discardGuestTap),
      signOutWarnings.add(queueWarning),
      signedOut.add(tapQueue.removeAllOf),
      accountDeleted.add(tapQueue.removeAllOf),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);
}

function onAccepted(tap: Tap, result: ReactionResult): void {
  if (tap.owner !== signedInId()) return;
  cacheResult(tap, result);
  // Saved before the tap leaves the disk, so that a restart finds the choice in one or the other.
  saveQueries();
}

function onHeld(tap: Tap): void {
  // The message shows only once for a topic, so a hidden browser tab must not show it.
  if (!focusManager.isFocused()) return;
  const wasTold = heldTaps().some(
    (held) => held.owner === tap.owner && held.topicId === tap.topicId,
  );
  markHeld(tap);
  if (wasTold) return;
  showMessage(TAP_MESSAGES.held(tap), DISMISS);
  void refreshTopics();
}

/** The opinion asks in place. A reader who is elsewhere, and not on their way back, gets a message. */
function onUnproven(tap: Tap): void {
  if (useUnprovenTaps.getState()[tap.id]) return;
  useUnprovenTaps.setState({ [tap.id]: 'asking' });
  const path = lastShownPath();
  if (!path.startsWith(spectrumPath(tap.topicId)) && !isSignInPath(path))
    showMessage(TAP_MESSAGES.unproven(tap), openAction(tap));
}

function onDropped(tap: Tap, reason: DropReason): void {
  showMessage(TAP_MESSAGES[reason](tap), reason === 'expired' ? DISMISS : openAction(tap));
  if (reason === 'replaced') void refreshTopics();
}

function queueWarning(userId: string): string | null {
  const count = tapQueue.store.getState().taps.filter((tap) => tap.owner === userId).length;
  if (count === 0) return null;
  return count === 1
    ? "The server hasn't confirmed one reaction yet. Signing out may lose it."
    : `The server hasn't confirmed ${count} reactions yet. Signing out may lose them.`;
}

deviceStorage.watch(TAP_PREFIX, () => {
  const taken = tapQueue.reload();
  taken.filter((tap) => tap.owner === signedInId()).forEach(cacheSentElsewhere);
});
