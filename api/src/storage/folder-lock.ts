import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { SetupError } from '../lib/refusal';

export class FolderInUse extends SetupError {}

/**
 * Two processes would open one database without complaint, and overwrite each other's rows. The
 * kernel holds this lock, so it outlasts any pause and ends with its process, however that dies.
 */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`);
}
