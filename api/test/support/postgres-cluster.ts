import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { freePort } from './free-port.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debian].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export type Cluster = {
  url: string;
  folder: string;
  start: () => void;
  halt: () => void;
  remove: () => void;
};

/** A throwaway cluster on loopback. `settings` are `name=value` pairs for the server. */
export async function startCluster(settings: string[] = [], parent = tmpdir()): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(parent, 'spectrum-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });
  };

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...settings,
  ];
  const start = (): void =>
    run(
      'pg_ctl',
      'start',
      '-w',
      '-l',
      join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
    );
  const halt = (): void => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    start,
    halt,
    remove: () => {
      if (existsSync(join(folder, 'postmaster.pid'))) halt();
      rmSync(folder, { recursive: true });
    },
  };
}
