import { type ErrorBody, type FieldErrors, HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503;
type Details = { fields?: FieldErrors; retryAfterSeconds?: number };

/** An expected HTTP error, with a message for a person. Any layer may throw one. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

export function invalid(fields: FieldErrors): Refusal {
  const [only, ...others] = Object.values(fields);
  const message = only && others.length === 0 ? only : 'Some fields need attention.';
  return new Refusal(422, 'invalid', message, { fields });
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `There is no such ${what}.`);
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'not_signed_in', 'Sign in to continue.');
}

export function tooManyRequests(waitMs: number, wayOut = ''): Refusal {
  const [unit, unitMs] = waitMs > HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
  const count = Math.max(1, Math.ceil(waitMs / unitMs));
  const message = `Too many tries. Try again in ${count} ${unit}${count > 1 ? 's' : ''}. ${wayOut}`;
  return new Refusal(429, 'rate_limited', message.trim(), {
    retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export function busy(): Refusal {
  return new Refusal(503, 'busy', 'The server is busy. Try again shortly.', {
    retryAfterSeconds: 5,
  });
}

/** An error that the operator can fix. It is printed without a stack. */
export class SetupError extends Error {}
