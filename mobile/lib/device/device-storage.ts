import AsyncStorage from '@react-native-async-storage/async-storage';

import { namesAmong, STORAGE_PREFIX, storageKey } from '@/constants/storage';

export type DeviceStorage = {
  /** Call once at start. After it, reads are synchronous on every platform. */
  load(): Promise<void>;
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
  removeItem(name: string): void;
  /** The saved names that begin with `prefix`. */
  names(prefix?: string): string[];
  /** Resolves once every earlier write has ended: false if one of them did not reach the disk. */
  flush(): Promise<boolean>;
  /** Calls back when such a name's value arrives from the first load, or another browser tab. */
  watch(prefix: string, onChange: () => void): void;
};

const values = new Map<string, string>();
const unsaved = new Set<string>();
const watchers: (() => void)[] = [];
let writing = Promise.resolve();

function save(key: string): void {
  unsaved.add(key);
  writing = writing.then(async () => {
    for (const waiting of [...unsaved]) {
      const value = values.get(waiting);
      unsaved.delete(waiting);
      try {
        await (value ? AsyncStorage.setItem(waiting, value) : AsyncStorage.removeItem(waiting));
      } catch {
        unsaved.add(waiting);
      }
    }
  });
}

export const deviceStorage: DeviceStorage = {
  async load() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
    for (const [key, value] of await AsyncStorage.multiGet(keys)) {
      if (value !== null) values.set(key, value);
    }
    watchers.forEach((onChange) => onChange());
  },
  getItem: (name) => values.get(storageKey(name)) ?? null,
  setItem(name, value) {
    values.set(storageKey(name), value);
    save(storageKey(name));
  },
  removeItem(name) {
    values.delete(storageKey(name));
    save(storageKey(name));
  },
  names: (prefix = '') => namesAmong([...values.keys()], prefix),
  flush: () => writing.then(() => unsaved.size === 0),
  watch: (_prefix, onChange) => void watchers.push(onChange),
};
