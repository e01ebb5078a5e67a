import type { Stats } from 'node:fs';
import { constants, copyFile, mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import { SECOND_MS } from '@opinion-spectrum/contract';

import { errorCode } from '../../lib/log';

/** A file written this recently could be written again and keep its time. */
const FILE_TIME_PRECISION_MS = 2 * SECOND_MS;

/** Left free, so that the copy never fills the disk under the database. */
const SPARE_BYTES = 64 * 1024 * 1024;

function ignoreMissing(error: unknown): null {
  if (errorCode(error) !== 'ENOENT') throw error;
  return null;
}

/** Each folder comes before what it holds. */
async function listEntries(folder: string): Promise<Map<string, Stats>> {
  const names = (await readdir(folder, { recursive: true })).sort();
  const stats = await Promise.all(
    names.map((name) => stat(join(folder, name)).catch(ignoreMissing)),
  );
  return new Map(names.flatMap((name, index) => (stats[index] ? [[name, stats[index]]] : [])));
}

/** Removes the old copy first, since ext4 flushes a file to disk when it is overwritten. */
async function replaceFile(from: string, to: string): Promise<void> {
  await rm(to, { force: true });
  await copyFile(from, to, constants.COPYFILE_FICLONE).catch(ignoreMissing);
}

async function requireRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < bytes + SPARE_BYTES)
    throw Object.assign(new Error('No room for a copy of the database'), { code: 'ENOSPC' });
}

/**
 * Returns a function that brings `target` up to date, copying only what has changed since its last
 * call. The copy is exact if nothing writes to `source` during the latest call.
 */
export function mirrorFolder(source: string, target: string): () => Promise<void> {
  let copied = new Map<string, Stats>();
  let copiedAt = 0;

  const isCurrent = (name: string, { mtimeMs }: Stats): boolean =>
    copied.get(name)?.mtimeMs === mtimeMs && mtimeMs < copiedAt - FILE_TIME_PRECISION_MS;

  return async () => {
    const startedAt = Date.now();
    const entries = await listEntries(source);
    const changed = [...entries].filter(([name, stats]) => !isCurrent(name, stats));
    const growth = changed.reduce(
      (sum, [name, { size }]) => sum + size - (copied.get(name)?.size ?? 0),
      0,
    );
    await mkdir(target, { recursive: true, mode: 0o700 });
    await requireRoom(target, growth);

    for (const name of copied.keys())
      if (!entries.has(name)) await rm(join(target, name), { recursive: true, force: true });
    for (const [name, stats] of changed) {
      const [from, to] = [join(source, name), join(target, name)];
      if (stats.isDirectory()) await mkdir(to, { recursive: true });
      else await replaceFile(from, to);
    }
    [copied, copiedAt] = [entries, startedAt];
  };
}
