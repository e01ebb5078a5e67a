/** Raising this version needs a migration of saved data. Tests on `frozen/` check that. */
const STORAGE_VERSION = 1;

export const STORAGE_PREFIX = `opinion-spectrum.v${STORAGE_VERSION}.`;

export function storageKey(name: string): string {
  return STORAGE_PREFIX + name;
}

export function namesAmong(keys: string[], prefix: string): string[] {
  return keys
    .filter((key) => key.startsWith(storageKey(prefix)))
    .map((key) => key.slice(STORAGE_PREFIX.length));
}
