import { router } from 'expo-router';
import { useStore } from 'zustand';

import { opinionPathOf, TAP_MESSAGES } from '@/lib/reactions/tap-messages';
import {
  GUEST,
  hasLapsed,
  type NewTap,
  type QueueState,
  type Tap,
} from '@/lib/reactions/tap-queue';
import { showMessage } from '@/stores/ui/messages';
import { deviceMoment, tapQueue } from '@/stores/reactions/reaction-queue';
import { requestSignIn, useSignInRequest } from '@/stores/accounts/sign-in-return';

const guestTapIn = ({ taps }: QueueState): Tap | undefined =>
  taps.find((tap) => tap.owner === GUEST);

/** Keeps the tap on the device, and opens the one sign-in that can save it. */
export function queueGuestTap(chosen: Omit<NewTap, 'owner'>): void {
  const earlier = guestTapIn(tapQueue.store.getState());
  if (earlier && earlier.opinionId !== chosen.opinionId) {
    showMessage(TAP_MESSAGES.passedOver(earlier));
  }
  const tap = tapQueue.add({ ...chosen, owner: GUEST });
  requestSignIn({
    returnTo: opinionPathOf(tap),
    reason: 'Sign in to save your reaction and see how others reacted.',
    tapId: tap.id,
  });
}

/** The tap that signing in now would save. */
export function useGuestTap(): Tap | undefined {
  const tap = useStore(tapQueue.store, guestTapIn);
  const shownId = useSignInRequest((request) => request.tapId);
  return tap?.id === shownId ? tap : undefined;
}

export function discardGuestTap(): void {
  tapQueue.removeAllOf(GUEST);
}

/** Gives the tap to an account whose sign-in showed it. If it can't be saved any more, says so. */
export function settleGuestTap(userId: string | undefined): void {
  tapQueue.reload();
  const tap = guestTapIn(tapQueue.store.getState());
  if (!tap) return;
  const open = { label: 'Open', onPress: (): void => router.navigate(opinionPathOf(tap)) };

  if (hasLapsed(tap, deviceMoment())) showMessage(TAP_MESSAGES.lapsed(tap), open);
  else if (!userId) return;
  else if (tap.id === useSignInRequest.getState().tapId) tapQueue.copyTo(userId, tap);
  else showMessage(TAP_MESSAGES.passedOver(tap), open);
  discardGuestTap();
}
