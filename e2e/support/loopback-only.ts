import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import { isIP } from 'node:net';

// The form has the server look up its links, and the test's server runs in this process.
// No name but this machine's resolves here, so a made-up link never reaches a real site.
const { lookup } = dns;
dns.lookup = ((hostname: string, ...rest: any[]) => {
  if (hostname === 'localhost' || isIP(hostname)) return (lookup as any)(hostname, ...rest);
  const error = Object.assign(new Error(`getaddrinfo ENOTFOUND ${hostname}`), {
    code: 'ENOTFOUND',
  });
  process.nextTick(rest.at(-1), error);
}) as typeof lookup;
syncBuiltinESMExports();
