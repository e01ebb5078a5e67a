import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const SCRIPT_NAME = /[\w.[\]+-]+\.(?:js|bundle|jsbundle)$/;
const CODE_NAME = /^[\w$.<>]+$/;

/** A path with its ids and query gone: which opinion someone reacted to is theirs alone. */
export function routeOf(path: string): string {
  const [route = ''] = path.split(/[?#]/);
  return route.replace(/[^/]+/g, (part) =>
    /^[a-z-]+$/.test(part) && part.length < 20 ? part : ':id',
  );
}

/** A script without its folder or host, which can name the device. */
function scriptAt(path: string | undefined): string | undefined {
  const name = path?.match(SCRIPT_NAME)?.[0];
  return name && `app:///${name}`;
}

/** A line of a message can be mistaken for a frame, so only places in our scripts are kept. */
function scrubFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const script = scriptAt(filename);
  if (!script || lineno === undefined || colno === undefined) return [];
  const safeName = name?.match(CODE_NAME)?.[0];
  // Hermes gives a bytecode offset from 0, where Sentry expects a column from 1.
  const column = 'HermesInternal' in globalThis && lineno === 1 ? colno + 1 : colno;
  return [{ filename: script, function: safeName, lineno, colno: column, in_app: true }];
}

/** Each script's debug id, by which Sentry finds its source map. */
function scrubDebugIds({ debug_meta }: ErrorEvent): ErrorEvent['debug_meta'] {
  const images = debug_meta?.images?.flatMap(({ code_file, debug_id }) => {
    const script = scriptAt(code_file);
    return script ? [{ type: 'sourcemap' as const, code_file: script, debug_id }] : [];
  });
  return images && { images };
}

/** An error's message can quote anything that was on the screen, so it never leaves. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: type?.match(CODE_NAME)?.[0] ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
  };
}

/** Builds a new event from a short list of fields, so whatever the SDK adds later stays behind. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, sdk, tags = {} } = event;
  const { os, call, status } = tags;
  const base = { type: undefined, event_id, timestamp, platform, level, release, environment, sdk };
  if (call) {
    const message = `${String(call)} failed`;
    return { ...base, message, fingerprint: [message, String(status)], tags: { os, call, status } };
  }
  return {
    ...base,
    tags: { os },
    debug_meta: scrubDebugIds(event),
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
