import { namesAmong, storageKey } from '@/constants/storage';

import type { DeviceStorage } from './device-storage';

/** What a full or forbidden localStorage refused. It lasts until the tab closes. */
const unsaved = new Map<string, string | null>();

function save(name: string, value: string | null): void {
  try {
    if (value === null) localStorage.removeItem(storageKey(name));
    else localStorage.setItem(storageKey(name), value);
    unsaved.delete(name);
  } catch {
    unsaved.set(name, value);
  }
}

function savedKeys(): string[] {
  try {
    return Object.keys(localStorage);
  } catch {
    return [];
  }
}

export const deviceStorage: DeviceStorage = {
  load: () => Promise.resolve(),
  getItem(name) {
    if (unsaved.has(name)) return unsaved.get(name) ?? null;
    try {
      return localStorage.getItem(storageKey(name));
    } catch {
      return null;
    }
  },
  setItem: save,
  removeItem: (name) => save(name, null),
  names(prefix = '') {
    const names = new Set(
      namesAmong([...savedKeys(), ...[...unsaved.keys()].map(storageKey)], prefix),
    );
    return [...names].filter((name) => unsaved.get(name) !== null);
  },
  flush: () => Promise.resolve(unsaved.size === 0),
  watch(prefix, onChange) {
    window.addEventListener('storage', ({ key }) => {
      if (key === null || key.startsWith(storageKey(prefix))) onChange();
    });
  },
};
