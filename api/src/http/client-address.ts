import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

import type { Config } from '../lib/config';

/** Some proxies write `203.0.113.7:4711` or `[2001:db8::1]:4711`. */
const withoutPort = (entry: string): string =>
  entry.replace(/^\[(.*)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(address: string): string {
  const parsed = ipaddr.process(address);
  if (!(parsed instanceof ipaddr.IPv6)) return parsed.toString();
  return new ipaddr.IPv6(parsed.parts.fill(0, 4)).toString();
}

export const forwardedAddresses = (c: Context): string[] =>
  c.req.header('x-forwarded-for')?.split(',') ?? [];

/** Who to count a request against. Entries left of the trusted proxies' are the client's own claims. */
export function clientAddress(c: Context<{ Bindings: HttpBindings }>, config: Config): string {
  const peer = c.env.incoming.socket.remoteAddress ?? '::';
  const [furthestTrusted = peer] = [...forwardedAddresses(c), peer].slice(
    -config.trustedProxies - 1,
  );
  const address = withoutPort(furthestTrusted.trim());
  return networkOf(ipaddr.isValid(address) ? address : peer);
}
