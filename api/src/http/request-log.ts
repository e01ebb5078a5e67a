import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Log } from '../lib/log';

/** Logs the route's pattern, never the address, which can hold a search term, a token or an opinion. */
export function logRequests(log: Log): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    const ms = Math.round(performance.now() - startedAt);
    log.info({ method: c.req.method, route: routePath(c), status: c.res.status, ms });
  };
}
