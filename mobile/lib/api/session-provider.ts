import type { Session } from '@opinion-spectrum/contract';

import type { ApiError } from './api-error';

/** Gives the API client and query cache the session, since `lib` may not import a store. */
export type SessionProvider = {
  current(): Session | null;
  onUserChange(listener: () => void): () => void;
  /** The server has refused the current session's token. */
  end(session: Session, refusal: ApiError): void;
};

let provider: SessionProvider | undefined;

export function setSessionProvider(given: SessionProvider): void {
  provider = given;
}

export function sessionProvider(): SessionProvider {
  if (!provider) throw new Error('Call setSessionProvider() as the app starts.');
  return provider;
}
