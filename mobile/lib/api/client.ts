import { API_PREFIX, SECOND_MS } from '@opinion-spectrum/contract';
import type { AnswerOf, CallName, CallWith, InputOf } from '@opinion-spectrum/contract/calls';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { ApiError, hasStatus } from './api-error';
import { sessionProvider } from './session-provider';
import { SERVER_URL } from '@/lib/platform/app-settings';
import { createListeners } from '@/lib/listeners';

type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'> & {
  /** Sends the call only if this account is the one signed in. */
  userId?: string;
};

type Input = {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  file?: ArrayBuffer;
};
type FailedCall = { call: { method: string; url: string }; error: ApiError };

/** The options may be left out only where the call needs no input. */
type Client<Names extends CallName> = <Name extends Names>(
  name: Name,
  ...options: object extends InputOf<Name>
    ? [options?: InputOf<Name> & CallOptions]
    : [options: InputOf<Name> & CallOptions]
) => Promise<AnswerOf<Name>>;

export const http = axios.create({
  baseURL: SERVER_URL + API_PREFIX,
  timeout: 8 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
});

export const callFailed = createListeners<[FailedCall]>();

async function send<Name extends CallName>(
  name: Name,
  { params = {}, query, body, file, signal, timeout }: Input & CallOptions = {},
  token?: string,
): Promise<AnswerOf<Name>> {
  const [method = '', path = ''] = name.split(' ');
  const url = path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  try {
    const { data, headers } = await http.request<AnswerOf<Name>>({
      method,
      url,
      params: query,
      data: file ?? body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(file && { 'Content-Type': 'application/octet-stream' }),
      },
      signal,
      timeout,
    });
    // A hotel's sign-in page answers 200 too, but in HTML.
    if (String(headers['content-type']).includes('html')) throw new ApiError();
    onlineManager.setOnline(true);
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const failure = isAxiosError(cause) ? cause : undefined;
    const error = new ApiError(failure?.response, { timedOut: failure?.code === 'ETIMEDOUT' });
    onlineManager.setOnline(!error.unreachable);
    callFailed.call({ call: { method, url }, error });
    throw error;
  }
}

async function sendSignedIn<Name extends CallName>(
  name: Name,
  { userId, ...options }: Input & CallOptions = {},
): Promise<AnswerOf<Name>> {
  const session = sessionProvider().current();
  if (!session || (userId && userId !== session.user.id)) {
    const error = { code: 'signed_out', message: 'Sign in to do this.' };
    throw new ApiError({ status: 401, data: { error }, headers: {} });
  }
  try {
    return await send(name, options, session.token);
  } catch (error) {
    // A late refusal of an old token must not end the sign-in that replaced it.
    if (hasStatus(error, 401) && sessionProvider().current()?.token === session.token) {
      sessionProvider().end(session, error);
    }
    throw error;
  }
}

/** Carries no token, so its answers can be cached and what a reader reads is not tied to them. */
export const publicApi: Client<CallWith<'public' | 'optional'>> = send;

/** Carries the token. A 401 ends the sign-in and leads to Sign-in and back. */
export const accountApi: Client<CallWith<'optional' | 'reader' | 'editor'>> = sendSignedIn;

/** Ends a sign-in on the server, whether or not the device still uses it. */
export function revokeToken(token: string): Promise<void> {
  return send('POST /auth/sign-out', {}, token);
}
