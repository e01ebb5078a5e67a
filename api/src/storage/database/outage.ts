import { errorCode, rootCause } from '../../lib/log';

/** SQLSTATE classes for lost connections, exhausted resources, shutdowns and I/O, then Node's codes. */
const PASSING_FAULT =
  /^(08|53|57|58|25006$|25P03$|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|ENOSPC)/;

/** node-postgres gives these no code. */
const LOST_CONNECTION = /connection terminated|not queryable|timeout exceeded|read timeout/i;

/** The embedded database is down until it can be restarted. */
export class Outage extends Error {}

/** True when the database is unreachable or full, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof Outage ||
    PASSING_FAULT.test(errorCode(cause) ?? '') ||
    (cause instanceof Error && LOST_CONNECTION.test(cause.message))
  );
}
