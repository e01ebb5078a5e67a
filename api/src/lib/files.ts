import { closeSync, fsyncSync, openSync } from 'node:fs';

/** For a folder, this makes the names in it durable. */
export function syncToDisk(path: string): void {
  // Windows syncs only what is open for writing, which a folder cannot be.
  if (process.platform === 'win32') return;
  const file = openSync(path, 'r');
  try {
    fsyncSync(file);
  } finally {
    closeSync(file);
  }
}
