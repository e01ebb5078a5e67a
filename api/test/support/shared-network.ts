import { newAddress, times } from './account-helpers';
import { PASSWORD, succeeded } from './client';
import type { Newsroom } from './newsroom';

export async function signUpFrom(newsroom: Newsroom, client: string) {
  const body = { email: newAddress(), password: PASSWORD };
  return newsroom.withSession(
    await succeeded(newsroom.guest.post('/auth/sign-up', body, { 'x-forwarded-for': client })),
  );
}

/** Makes the ten accounts that may react at once from this client address. */
export const crowdNetwork = (newsroom: Newsroom, client: string) =>
  times(10, () => signUpFrom(newsroom, client));
