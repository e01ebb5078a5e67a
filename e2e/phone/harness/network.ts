import { BUILT_FOR } from '../../../scripts/phone-bundles';
import type { Clock } from './clock';

export type Answer = { status: number; headers: Record<string, string>; body: string };
/** Return nothing for a call that gets no answer. `send` passes the call on to the server. */
type Handler = (
  send: () => Promise<Response>,
) => Promise<Response | undefined> | Response | undefined;
type Call = {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  bytes?: Buffer<ArrayBuffer>;
};

/** Takes the app's calls to the test's server. Patterns match lines like `GET /api/v1/topics`. */
export class Network {
  isOnline = true;
  readonly calls: Call[] = [];
  private readonly routes = new Map<RegExp, Handler>();
  private readonly holds = new Map<RegExp, (() => void)[]>();

  constructor(
    private readonly serverUrl: string,
    private readonly clock: Clock,
  ) {}

  /** Decides the matching calls' answers, until the returned function is called. */
  route(pattern: RegExp, handler: Handler): () => void {
    this.routes.set(pattern, handler);
    return () => void this.routes.delete(pattern);
  }

  /** Keeps the matching calls waiting, until the returned function is called. */
  hold(pattern: RegExp): () => void {
    const waiting: (() => void)[] = [];
    this.holds.set(pattern, waiting);
    return () => {
      this.holds.delete(pattern);
      waiting.forEach((resume) => resume());
    };
  }

  send(call: Call, onEnd: (answer?: Answer) => void): void {
    const { origin, hostname, pathname, search } = new URL(call.url);
    const line = `${call.method} ${pathname}${search}`;
    const matchIn = <Value>(byPattern: Map<RegExp, Value>) =>
      [...byPattern].findLast(([pattern]) => pattern.test(line))?.[1];

    const exchange = async () => {
      if (origin !== BUILT_FOR && hostname !== '127.0.0.1')
        throw new Error(`The app called another host: ${call.url}`);
      if (!this.isOnline) return undefined;
      const handler: Handler = matchIn(this.routes) ?? ((send) => send().catch(() => undefined));
      const response = await handler(() =>
        fetch(call.url.replace(BUILT_FOR, this.serverUrl), {
          ...call,
          body: call.bytes ?? call.body,
        }),
      );
      if (!response) return undefined;
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    };
    const start = () => this.clock.waitFor(exchange().then(onEnd));

    this.calls.push(call);
    const waiting = matchIn(this.holds);
    if (waiting) waiting.push(start);
    else start();
  }
}
