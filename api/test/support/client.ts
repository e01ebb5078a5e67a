import { randomInt, randomUUID } from 'node:crypto';

import { API_PREFIX } from '@opinion-spectrum/contract';

import { validDraft } from './drafts';
import type { Mailbox } from './mailbox';

export const EDITOR_EMAIL = 'editor@example.org';
export const SECOND_EDITOR_EMAIL = 'second-editor@example.org';
export const PASSWORD = 'correct horse battery';

export type Answer = { status: number; body: any; headers: Headers };

/** A documentation address to name in `X-Forwarded-For`, so that callers don't share a rate limit. */
const anyAddress = () =>
  `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`;

/** Calls the API over real HTTP, as a guest or with a token. A string body is sent as it is. */
export function apiClient(url: string, token?: string) {
  const call = async (
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ): Promise<Answer> => {
    const response = await fetch(url + API_PREFIX + path, {
      method,
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': anyAddress(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : null,
      headers: response.headers,
    };
  };
  return {
    call,
    get: (path: string, headers = {}) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => call('POST', path, body, headers),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

/** The body of an answer that had to succeed. */
export async function succeeded(pending: Promise<Answer>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The people of a newsroom, each acting through the front door of the server at `url`. */
export function peopleAt(url: string, mailbox: Mailbox) {
  const guest = apiClient(url);
  const withSession = (session) => ({
    ...apiClient(url, session.token),
    token: session.token as string,
    user: session.user,
  });

  async function signInLink(email: string) {
    await succeeded(guest.post('/auth/email-link', { email }));
    return /\S+\/sign-in\/verify\?\S+/.exec((await mailbox.next(email)).text!)![0];
  }

  async function signInByLink(email: string) {
    const token = new URL(await signInLink(email)).searchParams.get('token');
    return withSession(await succeeded(guest.post('/auth/email-link/verify', { token })));
  }

  let firstEditor: ReturnType<typeof signInByLink> | undefined;
  const editor = () => (firstEditor ??= signInByLink(EDITOR_EMAIL));

  return {
    guest,
    withSession,
    signInLink,
    signInByLink,
    editor,
    /** Signs up a new reader, whose password is `PASSWORD`. */
    reader: async (email = `reader-${randomUUID()}@example.org`) =>
      withSession(await succeeded(guest.post('/auth/sign-up', { email, password: PASSWORD }))),
    /** Publishes a valid draft with these changes. A `publishAt` among them backdates it. */
    async publish({ publishAt, ...changes }: Record<string, any> = {}) {
      const asEditor = await editor();
      const { id } = await succeeded(asEditor.post('/editor/topics', validDraft(changes)));
      return succeeded(asEditor.post(`/editor/topics/${id}/publish`, { publishAt }));
    },
  };
}

export type Person = ReturnType<ReturnType<typeof peopleAt>['withSession']>;
