import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import { createServer as createSecureServer, type ServerOptions } from 'node:https';
import type { AddressInfo } from 'node:net';

export type Item = { title: string; link?: string; snippet?: string; date?: string; by?: string };

const element = (name: string, text?: string) =>
  text ? `<${name}><![CDATA[${text}]]></${name}>` : '';

export function rss(items: Item[], title = 'The Example Courier') {
  const entries = items.map(
    ({ title, link = `https://example.org/${encodeURIComponent(title)}`, snippet, date, by }) =>
      `<item>${element('title', title)}${element('link', link)}${element('description', snippet)}${element('pubDate', date)}${element('dc:creator', by)}</item>`,
  );
  return `<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>${title}</title>${entries.join('')}</channel></rss>`;
}

export const opml = (outlines: string) =>
  `<?xml version="1.0"?><opml version="2.0"><head/><body>${outlines}</body></opml>`;

export const homePage = (...feeds: string[]) =>
  `<!doctype html><html><head><title>Home</title>${feeds.map((href) => `<link rel="alternate" type="application/rss+xml" href="${href}">`).join('')}</head><body><h1>Home</h1></body></html>`;

export const articlePage = (head: string, body = '<h1>Rents must fall</h1>') =>
  `<!doctype html><html><head>${head}</head><body><article>${body}<p>Tenants pay half of their wages.</p></article></body></html>`;

/** A publisher's site on loopback, which notes every request. */
export async function openFeedSite(tls?: ServerOptions) {
  const pages = new Map<string, RequestListener>();
  const requests: { path: string; headers: IncomingHttpHeaders }[] = [];
  const answer: RequestListener = (request, response) => {
    requests.push({ path: request.url!, headers: request.headers });
    const page = pages.get(request.url!);
    if (page) page(request, response);
    else response.writeHead(404).end();
  };
  const server = tls ? createSecureServer(tls, answer) : createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function handle(path: string, listener: RequestListener) {
    pages.set(path, listener);
    return `${tls ? 'https' : 'http'}://127.0.0.1:${port}${path}`;
  }

  return {
    port,
    handle,
    serve: (path: string, body: string | Buffer, headers = {}, status = 200) =>
      handle(path, (_request, response) => response.writeHead(status, headers).end(body)),
    redirect: (path: string, location: string) =>
      handle(path, (_request, response) => response.writeHead(302, { location }).end()),
    requestsFor: (path: string) => requests.filter((request) => request.path === path),
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
