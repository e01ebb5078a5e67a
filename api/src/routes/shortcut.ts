import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Context } from 'hono';
import { routePath } from 'hono/route';

import type { Log } from '../lib/log';
import type { ReadyBody } from '../lib/ready-body';
import type { Services } from '../services';
import type { LiveTopics } from '../storage/topics/live-topics';
import type { AppEnv } from '../http/endpoint';
import { answerReady, replyWith, type Variant, variantFor } from '../http/ready-answer';

/** All that one answer takes. Its log has the line's fields encoded already. */
type Repeat = { status: number; head: string[]; bytes?: Buffer; log: Log };

/** The route is for the log, which never names an address. */
type Repeats = { route: string } & Partial<Record<Variant, Repeat>>;

const repeatsOf = new WeakMap<ReadyBody, Repeats>();

const keyOf = (request: IncomingMessage): string => `address ${request.url}`;

/** Answers, and lets the shortcut answer this exact address from now until any topic changes. */
export async function answerWithShortcut(
  c: Context<AppEnv>,
  liveTopics: LiveTopics,
  find: () => Promise<ReadyBody>,
): Promise<Response> {
  const body = await liveTopics.remember(keyOf(c.env.incoming), find);
  if (!repeatsOf.has(body)) repeatsOf.set(body, { route: routePath(c) });
  return answerReady(c, body);
}

function send(response: ServerResponse, { status, head, bytes, log }: Repeat): void {
  response.writeHead(status, head).end(bytes);
  log.info({});
}

/**
 * Repeats a route's public answer without routing and parsing the request again, which costs more
 * than sending the bytes does. Says whether it took the request.
 */
export function createShortcut(
  { liveTopics, storage }: Services,
  securityHeaders: Map<string, string>,
): (request: IncomingMessage, response: ServerResponse) => boolean {
  async function prepare(body: ReadyBody, variant: Variant, repeats: Repeats): Promise<Repeat> {
    const { status, headers, bytes } = await replyWith(body, variant);
    const head = [...securityHeaders, ...Object.entries(headers)].flat();
    if (bytes) head.push('Content-Length', String(bytes.length));
    const log = storage.log.child({ method: 'GET', route: repeats.route, status, ms: 0 });
    return (repeats[variant] = { status, head, bytes, log });
  }

  return (request, response) => {
    const body = request.method === 'GET' && liveTopics.recall(keyOf(request));
    const repeats = body && repeatsOf.get(body);
    if (!body || !repeats) return false;

    const variant = variantFor(request, body);
    const known = repeats[variant];
    if (known) send(response, known);
    else {
      prepare(body, variant, repeats).then(
        (repeat) => send(response, repeat),
        () => response.destroy(),
      );
    }
    return true;
  };
}
