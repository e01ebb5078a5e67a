import type { Context } from 'hono';

import { unsubscribe, UNSUBSCRIBE_PATH } from '../auth/subscriptions';
import { PLAIN_PAGE_POLICY } from '../pages/plain-page';
import { unsubscribePage, type UnsubscribeStep } from '../pages/unsubscribe';
import type { Services } from '../services';
import type { App } from '../http/endpoint';

export function unsubscribeRoutes(app: App, { accounts, liveTopics }: Services): void {
  async function show(c: Context, step: UnsubscribeStep): Promise<Response> {
    const { name } = await liveTopics.publication();
    return c.html(unsubscribePage(name, step), step === 'broken' ? 404 : 200, {
      'Content-Security-Policy': PLAIN_PAGE_POLICY,
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
    });
  }

  const subscriberOf = (c: Context): string | null =>
    accounts.keys.unsign('unsubscribe', c.req.query('token') ?? '');

  // Mail scanners follow links, so a GET only asks.
  app.get(UNSUBSCRIBE_PATH, (c) => show(c, subscriberOf(c) ? 'asking' : 'broken'));

  // Serves the page's button and RFC 8058's one-click request alike.
  app.post(UNSUBSCRIBE_PATH, async (c) => {
    const userId = subscriberOf(c);
    if (userId) await unsubscribe(accounts, userId);
    return show(c, userId ? 'done' : 'broken');
  });
}
