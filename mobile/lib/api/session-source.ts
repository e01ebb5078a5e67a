import type { Session } from '@opinion-spectrum/contract';

import type { ApiError } from './api-error';

/** What calls and saved answers need from whatever keeps the sign-in. */
export type SessionSource = {
  current(): Session | null;
  onUserChange(listener: () => void): () => void;
  /** The server has refused the current session's token. */
  end(session: Session, refusal: ApiError): void;
};

let source: SessionSource | undefined;

export function setSessionSource(given: SessionSource): void {
  source = given;
}

export function sessionSource(): SessionSource {
  if (!source) throw new Error('Call setSessionSource() as the app starts.');
  return source;
}
