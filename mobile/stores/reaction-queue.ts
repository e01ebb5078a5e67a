import { create, useStore } from 'zustand';

import { publicApi } from '@/lib/api/client';
import { deviceStorage } from '@/lib/device/device-storage';
import { type ClockMemory, createServerClock } from '@/lib/reactions/server-clock';
import { createTapQueue, type Tap } from '@/lib/reactions/tap-queue';
import type { Delay } from '@/lib/reactions/tap-sender';
import type { Moment } from '@/lib/reactions/tap-time';

import { createDeviceStore } from './device-store';
import { useUser } from './session';

const LAUNCH = Math.random().toString(36).slice(2);

export function deviceMoment(): Moment {
  return { wall: Date.now(), uptime: performance.now(), launch: LAUNCH };
}

export const serverClock = createServerClock({
  readDevice: deviceMoment,
  askServer: async () => Date.parse((await publicApi.get<{ now: string }>('/time')).now),
  memory: createDeviceStore<ClockMemory>('server-clock', { contact: null, lastSent: 0 }),
});

export const tapQueue = createTapQueue(deviceStorage);

/** Why a queued tap has not gone through yet, by the tap's id. */
export const useDelayStore = create<Partial<Record<string, Delay>>>(() => ({}));

export function noteDelay(delayed: Tap, delay: Delay): void {
  const delays = { ...useDelayStore.getState(), [delayed.id]: delay };
  const stillQueued = tapQueue.store.getState().taps.map((tap) => [tap.id, delays[tap.id]]);
  useDelayStore.setState(Object.fromEntries(stillQueued), true);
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
