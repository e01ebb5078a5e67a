import { MINUTE_MS } from '@opinion-spectrum/contract';
import { create } from 'zustand';

import { createDeviceStore } from '@/stores/device-store';

const CODE_AWAITED_MS = 15 * MINUTE_MS;

/** Taps that wait for the address to be proven, by id, and whether the reader is being asked now. */
export const useUnprovenTaps = create<Partial<Record<string, 'asking' | 'dismissed'>>>(() => ({}));

/** Saved, since the app may restart while the reader is in their mail, and a new code ends the old. */
const lastCode = createDeviceStore('address-code', { userId: '', mailedAt: 0 });

export function noteCodeMailed(userId: string): void {
  lastCode.setState({ userId, mailedAt: Date.now() });
}

export function isCodeAwaited(userId: string): boolean {
  const last = lastCode.getState();
  return last.userId === userId && Math.abs(Date.now() - last.mailedAt) < CODE_AWAITED_MS;
}
