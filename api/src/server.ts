import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { getRequestListener } from '@hono/node-server';
import { SECOND_MS } from '@opinion-spectrum/contract';
import type { MiddlewareHandler } from 'hono';

import { createApp } from './app';
import { accountJobs } from './jobs/account-jobs';
import { feedJobs } from './jobs/feed-jobs';
import { mailJobs } from './jobs/mail-jobs';
import { noticeJobs } from './jobs/notice-jobs';
import { pictureJobs } from './jobs/picture-jobs';
import { type Scheduler, startJobs } from './jobs/scheduler';
import { statusJobs } from './jobs/status-jobs';
import { topicJobs } from './jobs/topic-jobs';
import { upkeepJobs } from './jobs/upkeep-jobs';
import { type Clock, systemClock } from './lib/clock';
import type { Config } from './lib/config';
import { createLog, errorCode, type Log } from './lib/log';
import { SetupError } from './lib/refusal';
import { STOP_GRACE_MS } from './lib/shutdown';
import { securityHeaders } from './http/security-headers';
import { openServices, type Services } from './services';

/** Longer than proxies keep an idle connection, or one would send a request just as we close it. */
const KEEP_ALIVE_MS = 620 * SECOND_MS;

export type ServerOptions = {
  clock?: Clock;
  log?: Log;
  /** Marks the data as the demo's samples. */
  samples?: boolean;
  /** Keeps the database in memory, whatever the settings say. */
  inMemory?: boolean;
  /** Sees each request before any route does. */
  inFront?: MiddlewareHandler;
};

export type RunningServer = {
  services: Services;
  jobs: Scheduler;
  /** Gives the requests and jobs in flight some seconds to finish, then closes the database. */
  stop: () => Promise<void>;
};

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { clock = systemClock, log = createLog(), samples = false, inMemory } = options;
  const services = await openServices(config, { clock, log, samples, inMemory });
  const respond = getRequestListener(createApp(services, options.inFront).fetch);
  const headers = securityHeaders(config);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    response.setHeaders(headers);
    void respond(request, response);
  });

  try {
    await once(http.listen(config.port, config.host), 'listening');
  } catch (error) {
    await services.close();
    throw new SetupError(
      `Cannot listen on ${config.host}:${config.port} (${errorCode(error)}). Check HOST and PORT.`,
    );
  }

  const upkeep = config.databaseUrl || inMemory ? [] : upkeepJobs;
  const jobs = startJobs(
    [
      ...topicJobs,
      ...noticeJobs,
      ...mailJobs(services),
      ...accountJobs,
      ...feedJobs,
      ...pictureJobs,
      ...upkeep,
      ...statusJobs,
    ],
    services,
  );
  return {
    services,
    jobs,
    stop: async () => {
      // A kept-alive connection becomes idle only once its request is answered.
      const sweep = setInterval(() => http.closeIdleConnections(), 50);
      const finished = await Promise.race([
        Promise.all([once(http.close(), 'close'), jobs.stop()]),
        setTimeout(STOP_GRACE_MS, false, { ref: false }),
      ]);
      if (!finished) log.warn('Stopping without the requests or jobs that have not finished');
      clearInterval(sweep);
      http.closeAllConnections();
      await services.close();
    },
  };
}
