import type { Session, User } from '@opinion-spectrum/contract';

import { accountDeleted } from '@/lib/accounts/account-events';
import type { SessionProvider } from '@/lib/api/session-provider';
import { secretStorage } from '@/lib/device/secret-storage';

import { createDeviceStore } from '@/stores/device-store';
import { requestSignIn } from './sign-in-return';

export const useSessionStore = createDeviceStore<{ session: Session | null }>(
  'session',
  { session: null },
  secretStorage,
);

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session: session && { token: session.token, user: session.user } });
}

/** The signed-in account, or null for a guest. */
export function useUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

/** Calls back when someone signs in or out, in this browser tab or another. */
export function onUserChange(listener: (user: User | null) => void): () => void {
  return useSessionStore.subscribe(({ session }, before) => {
    if (session?.user.id !== before.session?.user.id) listener(session?.user ?? null);
  });
}

export const deviceSession: SessionProvider = {
  current: currentSession,
  onUserChange,
  end(session, error) {
    if (error.code === 'account_deleted') accountDeleted.call(session.user.id);
    else requestSignIn({ reason: 'Your sign-in has ended. Sign in again to carry on.' });
    setSession(null);
  },
};
