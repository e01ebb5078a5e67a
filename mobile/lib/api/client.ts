import { API_PREFIX, SECOND_MS } from '@opinion-spectrum/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { ApiError, hasStatus } from './api-error';
import { sessionSource } from './session-source';
import { SERVER_URL } from '@/lib/platform/app-settings';
import { createListeners } from '@/lib/listeners';

export type CallOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'> & {
  /** Sends the call only if this account is the one signed in. */
  userId?: string;
};

type Call = CallOptions & Pick<AxiosRequestConfig, 'headers' | 'data'> & FailedCall['call'];
type FailedCall = { call: { method: string; url: string }; error: ApiError };

export type ApiClient = {
  get<Answer>(path: string, options?: CallOptions): Promise<Answer>;
  post<Answer>(path: string, body?: unknown, options?: CallOptions): Promise<Answer>;
  put<Answer>(path: string, body?: unknown, options?: CallOptions): Promise<Answer>;
  delete(path: string, options?: CallOptions): Promise<void>;
};

export const http = axios.create({
  baseURL: SERVER_URL + API_PREFIX,
  timeout: 8 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
});

export const callFailed = createListeners<[FailedCall]>();

async function send<Answer>(call: Call): Promise<Answer> {
  try {
    const { data, headers } = await http.request<Answer>(call);
    // A hotel's sign-in page answers 200 too, but in HTML.
    if (String(headers['content-type']).includes('html')) throw new ApiError();
    onlineManager.setOnline(true);
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const failure = isAxiosError(cause) ? cause : undefined;
    const error = new ApiError(failure?.response, { timedOut: failure?.code === 'ETIMEDOUT' });
    onlineManager.setOnline(!error.unreachable);
    callFailed.call({ call: { method: call.method, url: call.url }, error });
    throw error;
  }
}

async function sendSignedIn<Answer>({ userId, ...call }: Call): Promise<Answer> {
  const session = sessionSource().current();
  if (!session || (userId && userId !== session.user.id)) {
    const error = { code: 'signed_out', message: 'Sign in to do this.' };
    throw new ApiError({ status: 401, data: { error }, headers: {} });
  }
  try {
    return await send({ ...call, headers: { Authorization: `Bearer ${session.token}` } });
  } catch (error) {
    // A late refusal of an old token must not end the sign-in that replaced it.
    if (hasStatus(error, 401) && sessionSource().current()?.token === session.token) {
      sessionSource().end(session, error);
    }
    throw error;
  }
}

function clientOf(sender: typeof send): ApiClient {
  return {
    get: (url, options) => sender({ ...options, method: 'GET', url }),
    post: (url, data = {}, options) => sender({ ...options, method: 'POST', url, data }),
    put: (url, data = {}, options) => sender({ ...options, method: 'PUT', url, data }),
    delete: (url, options) => sender({ ...options, method: 'DELETE', url }),
  };
}

/** Carries no token, so its answers can be cached and what a reader reads is not tied to them. */
export const publicApi = clientOf(send);

/** Ends a sign-in on the server, whether or not the device still uses it. */
export function revokeToken(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  return send({ method: 'POST', url: '/auth/sign-out', data: {}, headers });
}

/** Carries the token. A 401 ends the sign-in and leads to Sign-in and back. */
export const accountApi = clientOf(sendSignedIn);
