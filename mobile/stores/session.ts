import type { Session, User } from '@opinion-spectrum/contract';

import { secretStorage } from '@/lib/device/secret-storage';

import { createDeviceStore } from './device-store';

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
