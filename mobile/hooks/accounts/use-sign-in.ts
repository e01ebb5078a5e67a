import type {
  Credentials,
  LinkProof,
  LinkRequest,
  LinkSession,
  Session,
} from '@opinion-spectrum/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { accountApi, publicApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { haptics } from '@/lib/platform/haptics';
import { recordEmailProof } from '@/stores/accounts/email-link';
import { retireToken } from '@/stores/accounts/retired-tokens';
import { currentSession, setSession } from '@/stores/accounts/session';
import { awaitEmailLink } from '@/stores/accounts/sign-in-return';

function beginSession(session: Session, proof: { byLink: boolean }): void {
  const replaced = currentSession();
  recordEmailProof(proof);
  setSession(session);
  haptics.success();
  if (replaced) void retireToken(replaced.token);
}

export async function signInWithPassword(
  route: 'sign-in' | 'sign-up',
  credentials: Credentials,
): Promise<void> {
  const session = await publicApi(`POST /auth/${route}`, { body: credentials });
  beginSession(session, { byLink: false });
}

export async function requestEmailLink(request: LinkRequest): Promise<void> {
  await publicApi('POST /auth/email-link', { body: request });
  awaitEmailLink();
}

export function useEmailLinkRequest(): UseMutationResult<void, Error, LinkRequest> {
  return useMutation({ mutationFn: requestEmailLink });
}

/** Signs in with a link's token, or with the code that was mailed beside it. */
export function useEmailSignIn(): UseMutationResult<LinkSession, Error, LinkProof> {
  return useMutation({
    mutationFn: (body: LinkProof) => {
      // A code keeps the password only if the server sees that the account's own device sent it.
      const call = 'POST /auth/email-link/verify';
      return currentSession() ? accountApi(call, { body }) : publicApi(call, { body });
    },
    onSuccess: (session) => beginSession(session, { byLink: true }),
  });
}

export async function savePassword(password: string): Promise<void> {
  try {
    await accountApi('PUT /me/password', { body: { password } });
  } catch (error) {
    if (hasStatus(error, 403)) recordEmailProof({ byLink: false });
    throw error;
  }
}
