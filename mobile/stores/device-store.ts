import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/lib/device/device-storage';
import type { KeyValueStorage } from '@/lib/device/secret-storage';

export type DeviceStore<State> = UseBoundStore<StoreApi<State>>;

const resets = new Map<string, () => void>();

/** A zustand store of plain data that survives a restart and stays in step across browser tabs. */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State,
  storage: KeyValueStorage = deviceStorage,
  /** Fills in what an earlier release did not save. */
  complete: (saved: State) => State = (saved) => saved,
): DeviceStore<State> {
  let lastSeen: string | null = null;
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => ({
        ...storage,
        getItem: () => (lastSeen = storage.getItem(name)),
        setItem: (_name, value) => storage.setItem(name, (lastSeen = value)),
      })),
      merge: (saved) => complete({ ...initial, ...(saved as Partial<State>) }),
    }),
  );

  function reread(): void {
    if (storage.getItem(name) !== lastSeen) void store.persist.rehydrate();
  }
  storage.watch(name, reread);

  // Another tab's write may not have been announced yet, so each change starts from the disk.
  const write = store.setState;
  store.setState = ((...change: Parameters<typeof write>) => {
    reread();
    write(...change);
  }) as typeof write;

  resets.set(name, () => write(initial, true));
  return store;
}

/** Leaves the device as a new install has it, but for the names that begin with one of `spared`. */
export function clearDevice(spared: string[] = []): void {
  const goes = (name: string): boolean => !spared.some((prefix) => name.startsWith(prefix));
  resets.forEach((reset, name) => goes(name) && reset());
  deviceStorage.names().filter(goes).forEach(deviceStorage.removeItem);
}
