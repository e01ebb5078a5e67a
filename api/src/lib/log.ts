import { getSystemErrorMap } from 'node:util';

import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function errorCode(error: unknown): string | undefined {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

/** SQLSTATE classes for connections, sign-in, resources and shutdowns, whose messages quote no data. */
const DATABASE_FAULT = /^(08|28|53|57)\w{3}$/;

/** The cause in words, such as "no space left on device", where those cannot hold a reader's data. */
export function errorReason(error: unknown): string | undefined {
  const cause = rootCause(error);
  const code = errorCode(cause) ?? '';
  if (cause instanceof Error && DATABASE_FAULT.test(code)) return cause.message;
  return new Map(getSystemErrorMap().values()).get(code);
}

/** Leaves out the message: database and mail errors quote addresses, search terms and reactions. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const frames = cause.stack?.slice(cause.stack.indexOf(cause.message) + cause.message.length);
  return {
    type: cause.constructor.name,
    code: errorCode(cause),
    reason: errorReason(cause),
    stack: frames?.trim(),
  };
}

/** Buffered, because one write per log line takes longer than serving a cached answer. */
const standardOutput = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 2048, periodicFlush: 250 });

/** JSON lines. Log a failure as `log.error({ error }, 'What failed')`. */
export function createLog(destination: DestinationStream = standardOutput()): Log {
  return pino({ serializers: { error: describeError } }, destination);
}
