import type { Credentials, LinkSession, Session } from '@opinion-spectrum/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { accountApi, publicApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { haptics } from '@/lib/platform/haptics';
import { noteLinkRequest, noteProof } from '@/stores/email-link';
import { retireToken } from '@/stores/retired-tokens';
import { currentSession, setSession } from '@/stores/session';

function beginSession(session: Session, proof: { byLink: boolean }): void {
  const replaced = currentSession();
  noteProof(proof);
  setSession(session);
  haptics.success();
  if (replaced) void retireToken(replaced.token);
}

export async function signInWithPassword(
  route: 'sign-in' | 'sign-up',
  credentials: Credentials,
): Promise<void> {
  beginSession(await publicApi.post<Session>(`/auth/${route}`, credentials), { byLink: false });
}

type LinkRequest = { email: string; forPassword: boolean };

export async function requestEmailLink({ email, forPassword }: LinkRequest): Promise<void> {
  await publicApi.post('/auth/email-link', { email });
  noteLinkRequest({ forPassword });
}

export function useEmailLinkRequest(): UseMutationResult<void, Error, LinkRequest> {
  return useMutation({ mutationFn: requestEmailLink });
}

export function useLinkSignIn(): UseMutationResult<LinkSession, Error, string> {
  return useMutation({
    mutationFn: (token: string) =>
      publicApi.post<LinkSession>('/auth/email-link/verify', { token }),
    onSuccess: (session) => beginSession(session, { byLink: true }),
  });
}

export async function savePassword(password: string): Promise<void> {
  try {
    await accountApi.put('/me/password', { password });
  } catch (error) {
    if (hasStatus(error, 403)) noteProof({ byLink: false });
    throw error;
  }
}
