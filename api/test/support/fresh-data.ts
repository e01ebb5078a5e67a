import { createHash, randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { systemClock } from '../../src/lib/clock';
import { readConfig } from '../../src/lib/config';
import { createLog } from '../../src/lib/log';
import { MIGRATIONS_DIR } from '../../src/lib/paths';
import { openStorage } from '../../src/storage/storage';

const CACHE = fileURLToPath(
  new URL('../../../node_modules/.cache/spectrum-tests', import.meta.url),
);

export const scratchFolder = (parent = tmpdir()) => mkdtempSync(join(parent, 'spectrum-'));

/** Copying a migrated, empty database is several times quicker than making one. */
async function embeddedTemplate() {
  const hash = createHash('sha256');
  for (const name of readdirSync(MIGRATIONS_DIR, { recursive: true }).map(String).sort()) {
    if (/\.(sql|json)$/.test(name)) hash.update(readFileSync(join(MIGRATIONS_DIR, name)));
  }
  const template = join(CACHE, hash.digest('hex').slice(0, 12));
  if (existsSync(template)) return template;

  const folder = scratchFolder();
  const storage = await openStorage(readConfig({ DATA_DIR: folder }), {
    clock: systemClock,
    log: createLog(),
  });
  await storage.close();
  mkdirSync(CACHE, { recursive: true });
  const arriving = join(CACHE, randomUUID());
  cpSync(join(folder, 'database'), arriving, { recursive: true });
  rmSync(folder, { recursive: true });
  try {
    renameSync(arriving, template);
  } catch {
    // Another worker finished first.
    rmSync(arriving, { recursive: true });
  }
  return template;
}

export async function createDatabase(clusterUrl: string) {
  const url = new URL(clusterUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

/** Settings for an empty database, of whichever kind this run is testing. */
export async function freshData({ migrated = true } = {}): Promise<Record<string, string>> {
  const DATA_DIR = scratchFolder();
  const clusterUrl = process.env.TEST_POSTGRES_URL;
  if (clusterUrl) {
    return { DATA_DIR, DATABASE_URL: await createDatabase(clusterUrl), AUTH_SECRET: randomUUID() };
  }
  if (migrated) cpSync(await embeddedTemplate(), join(DATA_DIR, 'database'), { recursive: true });
  return { DATA_DIR };
}
