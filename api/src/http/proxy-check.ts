import type { Context, MiddlewareHandler } from 'hono';

import type { Config } from '../lib/config';
import type { Log } from '../lib/log';
import { forwardedAddresses } from './client-address';

export type ProxyCheck = {
  /** Compares requests with TRUST_PROXY, and logs once if it looks wrong. */
  watch: MiddlewareHandler;
  /** What is wrong, if both this request and most of the watched ones say so. */
  problemOf: (c: Context) => string | undefined;
};

function mismatchOf(c: Context, trustedProxies: number): string | undefined {
  const count = forwardedAddresses(c).length;
  if (trustedProxies === 0 && count > 0)
    return 'Requests come through a proxy, but TRUST_PROXY is 0, so all readers share one rate limit.';
  if (count >= trustedProxies) return undefined;
  return count === 0
    ? `TRUST_PROXY is ${trustedProxies}, but no proxy adds X-Forwarded-For, so rate limits cannot tell readers apart.`
    : `TRUST_PROXY is ${trustedProxies}, but X-Forwarded-For shows only ${count}, so a client can get around rate limits.`;
}

/** One request proves nothing: anyone can send the header, and an operator can go around the proxy. */
export function createProxyCheck({ trustedProxies }: Config, log: Log): ProxyCheck {
  const seen = { fitting: 0, mismatched: 0 };
  let hasLogged = false;
  const problemOf: ProxyCheck['problemOf'] = (c) =>
    seen.mismatched >= seen.fitting ? mismatchOf(c, trustedProxies) : undefined;

  return {
    problemOf,
    watch: (c, next) => {
      seen[mismatchOf(c, trustedProxies) ? 'mismatched' : 'fitting'] += 1;
      const problem = problemOf(c);
      if (problem && !hasLogged) {
        hasLogged = true;
        log.warn({ problem: 'proxy' }, problem);
      }
      return next();
    },
  };
}
