import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function errorCode(error: unknown): string | undefined {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

/** Leaves out the message: database and mail errors quote addresses, search terms and reactions. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const frames = cause.stack?.slice(cause.stack.indexOf(cause.message) + cause.message.length);
  return { type: cause.constructor.name, code: errorCode(cause), stack: frames?.trim() };
}

/** Buffered, because one write per log line takes longer than serving a cached answer. */
const standardOutput = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 2048, periodicFlush: 250 });

/** JSON lines. Log a failure as `log.error({ error }, 'What failed')`. */
export function createLog(destination: DestinationStream = standardOutput()): Log {
  return pino({ serializers: { error: describeError } }, destination);
}
