import { useStore } from 'zustand';

import { publicApi } from '@/lib/api/client';
import { deviceStorage } from '@/lib/device/device-storage';
import { type ClockMemory, createServerClock } from '@/lib/reactions/server-clock';
import { createTapQueue, type Tap } from '@/lib/reactions/tap-queue';
import type { Moment } from '@/lib/reactions/tap-time';

import { createDeviceStore } from '@/stores/device-store';
import { useUser } from '@/stores/accounts/session';

const LAUNCH = Math.random().toString(36).slice(2);

export function deviceMoment(): Moment {
  return { wall: Date.now(), uptime: performance.now(), launch: LAUNCH };
}

export const serverClock = createServerClock({
  readDevice: deviceMoment,
  askServer: async () => Date.parse((await publicApi('GET /time')).now),
  memory: createDeviceStore<ClockMemory>('server-clock', { contact: null, lastSent: 0 }),
});

export const tapQueue = createTapQueue(deviceStorage);

/** Taps that wait for a withdrawn topic. Saved, so that a restart does not tell the reader again. */
const useHeldStore = createDeviceStore<{ ids: string[] }>('held-taps', { ids: [] });

export function heldTaps(): Tap[] {
  const ids = new Set(useHeldStore.getState().ids);
  return tapQueue.store.getState().taps.filter((tap) => ids.has(tap.id));
}

export function markHeld(tap: Tap): void {
  useHeldStore.setState(() => ({ ids: [...new Set([...heldTaps(), tap].map(({ id }) => id))] }));
}

export function useHeldTapIds(): string[] {
  return useHeldStore((held) => held.ids);
}

/** The signed-in account's reactions that the server has not acknowledged. */
export function useQueuedTaps(): Tap[] {
  const userId = useUser()?.id;
  return useStore(tapQueue.store, (state) => state.taps).filter((tap) => tap.owner === userId);
}

export function useQueuedTap(opinionId: string): Tap | undefined {
  const userId = useUser()?.id;
  return useStore(tapQueue.store, ({ taps }) =>
    taps.find((tap) => tap.owner === userId && tap.opinionId === opinionId),
  );
}
