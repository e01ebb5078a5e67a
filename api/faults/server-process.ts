import { execFile, type ExecFileOptions, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { systemClock } from '../src/lib/clock';
import { readConfig } from '../src/lib/config';
import { createLog } from '../src/lib/log';
import { openStorage } from '../src/storage/storage';
import { peopleAt } from '../test/support/client';
import { scratchFolder } from '../test/support/fresh-data';
import { openMailbox } from '../test/support/mailbox';
import { testSettings } from '../test/support/newsroom';
import { startCluster } from '../test/support/postgres-cluster';
import { miscounts } from '../test/support/recount';

const COMMAND = resolve('api/dist/bundle/main.js');

/** Runs the shipped command to its end. */
export function runCommand(args: string[], env: Record<string, string>, options?: ExecFileOptions) {
  return new Promise((done) => {
    const settings = { env, timeout: 90_000, ...options };
    const child = execFile(process.execPath, [COMMAND, ...args], settings, (_, __, stderr) =>
      done({ status: child.exitCode, stderr }),
    );
  });
}

export const refusedWith = (message: string) => ({
  status: 1,
  stderr: expect.stringContaining(message),
});

export const DATABASES = ['embedded', 'postgres'] as const;

/** Empty data and a mail relay, which are cleared away when the test ends. */
export async function prepareSite(database: (typeof DATABASES)[number], parentFolder?: string) {
  const mailbox = await openMailbox();
  const cluster = database === 'postgres' ? await startCluster([], parentFolder) : null;
  const settings: Record<string, string> = {
    DATA_DIR: scratchFolder(parentFolder),
    ...(cluster && { DATABASE_URL: cluster.url, AUTH_SECRET: randomUUID() }),
  };
  onTestFinished(async () => {
    await mailbox.close();
    cluster?.remove();
    rmSync(settings.DATA_DIR, { recursive: true, force: true });
  });

  /** The shipped server as a process of its own. */
  async function startInstance(changes: Record<string, string> = {}) {
    const env = { ...settings, ...(await testSettings(mailbox)), ...changes };
    const url = `http://127.0.0.1:${env.PORT}`;
    let child: ReturnType<typeof spawn>;
    let exit: Promise<unknown[]>;
    let log = '';

    async function start() {
      child = spawn(process.execPath, [COMMAND, 'serve'], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      exit = once(child, 'exit');
      log = '';
      child.stdout!.on('data', (text) => (log += text));
      await expect.poll(() => log.includes('Serving') || child.exitCode !== null).toBe(true);
      expect(child.exitCode).toBeNull();
    }

    /** Resolves to the exit code. */
    async function signal(name: NodeJS.Signals) {
      child.kill(name);
      return (await exit)[0];
    }

    onTestFinished(async () => void (await signal('SIGKILL')));
    await start();
    return { ...peopleAt(url, mailbox), url, env, start, signal, log: () => log };
  }

  /** On the embedded database, stop the server first. */
  async function recount() {
    const storage = await openStorage(readConfig(settings), {
      clock: systemClock,
      log: createLog(),
    });
    return miscounts(storage.db).finally(storage.close);
  }

  return { mailbox, cluster: cluster!, settings, startInstance, recount };
}

export type Site = Awaited<ReturnType<typeof prepareSite>>;
export type Instance = Awaited<ReturnType<Site['startInstance']>>;
