import { closeSync, fsyncSync, openSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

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

/** `file` appears whole and on disk, or not at all. */
export async function writeAtomically(
  file: string,
  write: (unfinished: string) => Promise<unknown>,
): Promise<void> {
  const unfinished = `${file}.unfinished`;
  try {
    await write(unfinished);
    syncToDisk(unfinished);
    await rename(unfinished, file);
    syncToDisk(dirname(file));
  } finally {
    await rm(unfinished, { force: true });
  }
}
