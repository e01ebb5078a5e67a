import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Context } from 'hono';
import { routePath } from 'hono/route';

import type { ReadyBody } from '../lib/ready-body';
import type { Services } from '../services';
import type { LiveTopics } from '../storage/live-topics';
import type { AppEnv } from './endpoint';
import { answerReady, replyTo } from './ready-answer';

/** For the log, which names a route and never an address. */
const routeOf = new WeakMap<ReadyBody, string>();

const keyOf = (request: IncomingMessage): string => `address ${request.url}`;

/** Answers, and lets the shortcut answer this exact address from now until any topic changes. */
export async function answerWithShortcut(
  c: Context<AppEnv>,
  liveTopics: LiveTopics,
  find: () => Promise<ReadyBody>,
): Promise<Response> {
  const body = await liveTopics.remember(keyOf(c.env.incoming), find);
  routeOf.set(body, routePath(c));
  return answerReady(c, body);
}

/**
 * Repeats a route's public answer without routing and parsing the request again, which costs more
 * than sending the bytes does. Says whether it took the request.
 */
export function createShortcut(
  { liveTopics, storage }: Services,
  securityHeaders: Map<string, string>,
): (request: IncomingMessage, response: ServerResponse) => boolean {
  const fixedHeaders = [...securityHeaders].flat();

  return (request, response) => {
    const body = request.method === 'GET' && liveTopics.recall(keyOf(request));
    if (!body) return false;
    const { status, headers, encoding } = replyTo(request, body);

    const send = (bytes?: Buffer): void => {
      const list = [...fixedHeaders];
      for (const name in headers) list.push(name, headers[name] as string);
      if (bytes) list.push('Content-Length', String(bytes.length));
      response.writeHead(status, list).end(bytes);
      storage.log.info({ method: 'GET', route: routeOf.get(body), status, ms: 0 });
    };
    if (encoding) body.compressed(encoding).then(send, () => response.destroy());
    else send(status === 200 ? body.bytes : undefined);
    return true;
  };
}
