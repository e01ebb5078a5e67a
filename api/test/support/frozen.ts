import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { restore } from '../../src/commands/restore';
import { secretFile } from '../../src/lib/secret';
import { freshData, scratchFolder } from './fresh-data';
import { openNewsroom } from './newsroom';

export const FROZEN_DIR = fileURLToPath(new URL('../../../frozen', import.meta.url));
export const FROZEN_FILES = {
  dataFolder: 'data.tar.xz',
  backup: 'newsroom.backup',
  device: 'device.json',
  record: 'record.json',
};

/** What `e2e/freeze.ts` saved of each release's data. */
export const frozenCopies = () =>
  readdirSync(FROZEN_DIR).map((release) => {
    const file = (name: keyof typeof FROZEN_FILES) => join(FROZEN_DIR, release, FROZEN_FILES[name]);
    const record = JSON.parse(readFileSync(file('record'), 'utf8'));
    const device: Record<string, string> = JSON.parse(readFileSync(file('device'), 'utf8'));
    return { release, file, record, device };
  });

export type FrozenCopy = ReturnType<typeof frozenCopies>[number];

async function unpacked({ file }: FrozenCopy) {
  const DATA_DIR = scratchFolder();
  execFileSync('tar', ['-xf', file('dataFolder'), '-C', DATA_DIR]);
  return { DATA_DIR, DATABASE_URL: '', AUTH_SECRET: '' };
}

async function restored({ file, record }: FrozenCopy) {
  const settings = { ...(await freshData({ migrated: false })), AUTH_SECRET: '' };
  await restore(settings, file('backup'), new Date(record.frozenAt));
  return { ...settings, AUTH_SECRET: readFileSync(secretFile(settings.DATA_DIR), 'utf8') };
}

const THAWINGS = { 'data folder': unpacked, backup: restored };

/** Today's server on a frozen copy, with its clock set back to the moment of freezing. */
export async function thaw(copy: FrozenCopy, from: keyof typeof THAWINGS = 'data folder') {
  const settings = await THAWINGS[from](copy);
  const newsroom = await openNewsroom(settings, { startAt: new Date(copy.record.frozenAt) });
  const { close } = newsroom;
  newsroom.close = () => close().then(() => rmSync(settings.DATA_DIR, { recursive: true }));
  return newsroom;
}
