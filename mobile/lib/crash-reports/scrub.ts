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

/** A line of a message can be mistaken for a frame, so only places in our scripts are kept. */
function scrubFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const script = filename?.match(SCRIPT_NAME)?.[0];
  if (!script || lineno === undefined) return [];
  const safeName = name?.match(CODE_NAME)?.[0];
  return [{ filename: `app:///${script}`, function: safeName, lineno, colno, in_app: true }];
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
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
