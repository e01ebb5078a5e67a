import { HOUR_MS } from '@opinion-spectrum/contract';
import { type Href, router } from 'expo-router';

import { signInCancelled } from '@/lib/accounts/account-events';
import { isSignInPath, safeReturnPath } from '@/lib/accounts/in-app-path';

import { createDeviceStore } from '@/stores/device-store';

type SignInRequest = {
  /** Where Sign-in leads back to: by default, where the reader is now. */
  returnTo?: string;
  reason?: string;
  /** The guest's tap that this sign-in shows and saves. */
  tapId?: string;
};

type SavedRequest = {
  path: string | null;
  reason: string | null;
  tapId: string | null;
  at: number;
  linkSentAt: number;
};

const NO_REQUEST: SavedRequest = { path: null, reason: null, tapId: null, at: 0, linkSentAt: 0 };

/** Saved, because an email link finishes the sign-in in a new tab or after a restart. */
export const useSignInRequest = createDeviceStore('sign-in-return', NO_REQUEST);

const isRecent = (time: number): boolean => Math.abs(Date.now() - time) < HOUR_MS;

let currentPath = '/';

export function trackCurrentPath(path: string): void {
  currentPath = path;
}

export function lastShownPath(): string {
  return currentPath;
}

export function rememberReturn(
  path: string,
  reason: string | null = null,
  tapId: string | null = null,
): void {
  useSignInRequest.setState({ path, reason, tapId, at: Date.now() });
}

export function requestSignIn(request: SignInRequest = {}): void {
  if (isSignInPath(currentPath)) return;
  rememberReturn(request.returnTo ?? currentPath, request.reason, request.tapId);
  // Set ahead of the navigation, so that several refused calls open one screen.
  currentPath = '/sign-in';
  router.push('/sign-in');
}

export function pendingReturn(): { path: string; reason: string | null } {
  const { path, reason, at } = useSignInRequest.getState();
  return isRecent(at) ? { path: safeReturnPath(path) ?? '/', reason } : { path: '/', reason: null };
}

export function forgetReturn(): void {
  useSignInRequest.setState(NO_REQUEST);
}

/** Call once a sign-in link is mailed: the reader may now leave Sign-in and still finish it. */
export function awaitEmailLink(): void {
  useSignInRequest.setState({ linkSentAt: Date.now() });
}

/** The reader left Sign-in as a guest. That cancels it, unless a link is on its way. */
export function leaveSignIn(): void {
  if (isRecent(useSignInRequest.getState().linkSentAt)) return;
  forgetReturn();
  signInCancelled.call();
}

export function returnFromSignIn(path: string): void {
  forgetReturn();
  router.dismissTo(path as Href);
}
