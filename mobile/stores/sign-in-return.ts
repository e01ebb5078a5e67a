import { HOUR_MS } from '@opinion-spectrum/contract';
import { type Href, router } from 'expo-router';

import { isSignInPath, safeReturnPath } from '@/lib/accounts/in-app-path';

import { createDeviceStore } from './device-store';

/** Saved, because an email link finishes the sign-in in a new tab or after a restart. */
const returnStore = createDeviceStore<{ path: string | null; reason: string | null; at: number }>(
  'sign-in-return',
  { path: null, reason: null, at: 0 },
);

let currentPath = '/';

export function trackCurrentPath(path: string): void {
  currentPath = path;
}

export function lastShownPath(): string {
  return currentPath;
}

export function rememberReturn(path: string, reason: string | null = null): void {
  returnStore.setState({ path, reason, at: Date.now() });
}

/** Opens Sign-in, which leads back to `returnTo`: by default, where the reader is now. */
export function requestSignIn(options: { returnTo?: string; reason?: string } = {}): void {
  if (isSignInPath(currentPath)) return;
  rememberReturn(options.returnTo ?? currentPath, options.reason);
  // Set ahead of the navigation, so that several refused calls open one screen.
  currentPath = '/sign-in';
  router.push('/sign-in');
}

export function pendingReturn(): { path: string; reason: string | null } {
  const { path, reason, at } = returnStore.getState();
  const isRecent = Math.abs(Date.now() - at) < HOUR_MS;
  return isRecent ? { path: safeReturnPath(path) ?? '/', reason } : { path: '/', reason: null };
}

export function forgetReturn(): void {
  returnStore.setState({ path: null, reason: null, at: 0 });
}

export function returnFromSignIn(path: string): void {
  forgetReturn();
  router.dismissTo(path as Href);
}
