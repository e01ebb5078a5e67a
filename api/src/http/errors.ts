import type { ErrorHandler } from 'hono';

import type { Log } from '../lib/log';
import { Refusal } from '../lib/refusal';
import { isOutage } from '../storage/database/outage';

const UNAVAILABLE = new Refusal(
  503,
  'unavailable',
  'The server cannot reach its data just now. Try again shortly.',
  {
    retryAfterSeconds: 2,
  },
);

/** Gives every failure the one error shape. */
export function answerErrors(log: Log): ErrorHandler {
  return (error, c) => {
    if (!(error instanceof Refusal)) log.error({ error }, 'A request failed');
    const refusal = error instanceof Refusal ? error : isOutage(error) && UNAVAILABLE;
    if (!refusal)
      return c.json(
        { error: { code: 'internal', message: 'Something went wrong on our side.' } },
        500,
      );
    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
    return c.json(refusal.body, refusal.status, { 'Cache-Control': 'no-store' });
  };
}
