import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { SetupError } from '../../lib/refusal';

function tryLockFolder(dataDir: string): (() => void) | null {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  return null;
}

/**
 * Two processes would open one database without complaint, and overwrite each other's rows. The
 * kernel holds this lock, so it outlasts any pause and ends with its process, however that dies.
 */
export function lockFolder(dataDir: string): () => void {
  const unlock = tryLockFolder(dataDir);
  if (unlock) return unlock;
  throw new SetupError(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`);
}

export function isFolderInUse(dataDir: string): boolean {
  const unlock = tryLockFolder(dataDir);
  unlock?.();
  return !unlock;
}
