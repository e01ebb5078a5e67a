import { rmSync } from 'node:fs';

import { readConfig } from '../../src/lib/config';
import { createLog } from '../../src/lib/log';
import { type ServerOptions, startServer } from '../../src/server';
import { EDITOR_EMAIL, peopleAt, SECOND_EDITOR_EMAIL } from './client';
import { skipDailyBackup } from './daily-backup';
import { freePort } from './free-port';
import { freshData } from './fresh-data';
import { type Mailbox, openMailbox } from './mailbox';

export const NEWSLETTER_SENDERS = 4;

/** Settings for a server on a free port that mails to `mailbox`. */
export async function testSettings(mailbox: Mailbox) {
  return {
    PORT: String(await freePort()),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'newsroom@example.org',
    EDITOR_EMAILS: `${EDITOR_EMAIL},${SECOND_EDITOR_EMAIL}`,
    NEWSLETTER_CONNECTIONS: String(NEWSLETTER_SENDERS),
    TRUST_PROXY: '1',
  };
}

/** The real server in this process, on an empty database, with a mail relay and a clock that can jump. */
export async function openNewsroom(
  settings: Record<string, string> = {},
  {
    startAt,
    dailyBackups,
    ...options
  }: ServerOptions & { startAt?: Date; dailyBackups?: boolean } = {},
) {
  const mailbox = await openMailbox();
  const data = await freshData();
  const environment = { ...data, ...(await testSettings(mailbox)), ...settings };
  const url = `http://127.0.0.1:${environment.PORT}`;
  const logLines: string[] = [];
  let aheadMs = startAt ? startAt.getTime() - Date.now() : 0;

  const now = () => new Date(Date.now() + aheadMs);
  const log = createLog({ write: (line) => void logLines.push(line) });
  const start = () => startServer(readConfig(environment), { clock: now, log, ...options });
  let server = await start();
  let running = true;

  function runJobs() {
    if (!dailyBackups) skipDailyBackup(environment, now());
    return server.jobs.runAll();
  }

  async function stop() {
    if (running) await server.stop();
    running = false;
  }

  return {
    ...peopleAt(url, mailbox),
    url,
    environment,
    mailbox,
    logLines,
    now,
    get services() {
      return server.services;
    },
    runJobs,
    stopJobs: () => server.jobs.stop(),
    /** Moves the server's clock forward, and runs the jobs as the next minute would. */
    async advance(ms: number) {
      // A job that is under way would otherwise date its work after the jump.
      await runJobs();
      aheadMs += ms;
      await runJobs();
    },
    /** Takes the server down and keeps its data. */
    stop,
    async restart(changes: Record<string, string> = {}) {
      await stop();
      Object.assign(environment, changes);
      if (!dailyBackups) skipDailyBackup(environment, now());
      server = await start();
      running = true;
    },
    async close() {
      await stop();
      await mailbox.close();
      rmSync(data.DATA_DIR, { recursive: true, force: true });
    },
  };
}

export type Newsroom = Awaited<ReturnType<typeof openNewsroom>>;
