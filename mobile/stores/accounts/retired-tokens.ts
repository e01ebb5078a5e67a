import { revokeToken } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { secretStorage } from '@/lib/device/secret-storage';

import { createDeviceStore } from '@/stores/device-store';

/** Tokens that were signed out on this device, but are not yet revoked on the server. */
const retiredStore = createDeviceStore<{ tokens: string[] }>(
  'retired-tokens',
  { tokens: [] },
  secretStorage,
);

export async function revokeRetiredTokens(): Promise<void> {
  for (const token of retiredStore.getState().tokens) {
    try {
      await revokeToken(token);
    } catch (error) {
      if (!hasStatus(error, 401)) continue;
    }
    retiredStore.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
  }
}

export function retireToken(token: string): Promise<void> {
  retiredStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  return revokeRetiredTokens();
}
