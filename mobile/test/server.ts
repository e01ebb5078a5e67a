import { AxiosError } from 'axios';

import { http } from '@/lib/api/client';
import { setSession } from '@/stores/accounts/session';

export type SeenRequest = { call: string; params: any; body: any; token?: string };

class Refusal {
  constructor(
    readonly status: number,
    readonly data?: unknown,
    readonly headers = {},
  ) {}
}

export function refusal(status: number, error = {}, headers = {}) {
  const body = { error: { code: 'refused', message: 'The server refused.', ...error } };
  return new Refusal(status, body, headers);
}

/** No answer at all, as when the network is down. */
export const NO_ANSWER = new Refusal(0);

/**
 * Answers the app's calls from a table such as `{'GET /topics': body}`. An entry may be a function
 * of the request. Anything unlisted is a 404. Returns the growing list of requests.
 */
export function serve(answers: Record<string, unknown | ((request: SeenRequest) => unknown)>) {
  const requests: SeenRequest[] = [];
  http.defaults.adapter = async (config) => {
    const request = {
      call: `${config.method!.toUpperCase()} ${config.url}`,
      params: config.params,
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);
    const entry = request.call in answers ? answers[request.call] : refusal(404);
    const answer = await (typeof entry === 'function' ? entry(request) : entry);
    const response = { status: 200, statusText: '', headers: {}, config, data: answer };
    if (!(answer instanceof Refusal)) return response;
    const refused = answer === NO_ANSWER ? undefined : { ...response, ...answer };
    throw new AxiosError('Request failed', undefined, config, undefined, refused);
  };
  return requests;
}

export function sessionOf(role: 'reader' | 'editor' = 'reader', id = `${role}-id`) {
  return { token: `${id}-token`, user: { id, email: `${role}@example.org`, role } };
}

export function signInAs(...who: Parameters<typeof sessionOf>) {
  const session = sessionOf(...who);
  setSession(session);
  return session.user;
}
