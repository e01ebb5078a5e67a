import * as SecureStore from 'expo-secure-store';

import { storageKey } from '@/constants/storage';

import type { DeviceStorage } from './device-storage';

export type KeyValueStorage = Pick<DeviceStorage, 'getItem' | 'setItem' | 'removeItem' | 'watch'>;

/** The keychain on iOS and the keystore on Android. */
export const secretStorage: KeyValueStorage = {
  getItem: (name) => SecureStore.getItem(storageKey(name)),
  setItem: (name, value) => SecureStore.setItem(storageKey(name), value),
  removeItem: (name) => void SecureStore.deleteItemAsync(storageKey(name)),
  watch: () => undefined,
};
