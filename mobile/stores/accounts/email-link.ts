import { LINK_MINUTES, MINUTE_MS } from '@opinion-spectrum/contract';

import { createDeviceStore } from '@/stores/device-store';

const linkStore = createDeviceStore('email-link', { provenAt: 0 });

const isRecent = (time: number): boolean => Math.abs(Date.now() - time) < LINK_MINUTES * MINUTE_MS;

export function recordEmailProof({ byLink }: { byLink: boolean }): void {
  linkStore.setState({ provenAt: byLink ? Date.now() : 0 });
}

/** Only picks which form to show. The server enforces the time limit. */
export function useMaySetPassword(): boolean {
  return isRecent(linkStore((state) => state.provenAt));
}
