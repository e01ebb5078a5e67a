import { type ErrorBody, type FieldErrors, SECOND_MS } from '@opinion-spectrum/contract';
import type { AxiosResponse } from 'axios';

const UNREACHABLE = "The server can't be reached. Check your connection and try again.";
const UNEXPLAINED = 'Something went wrong. Try again.';

/** A proxy answers with these when the server behind it does not. */
const GATEWAY_STATUSES = [502, 503, 504];

type Answer = Pick<AxiosResponse<Partial<ErrorBody> | undefined>, 'status' | 'data' | 'headers'>;

/** A failed call. It keeps nothing of the request, which may hold a token or a reader's words. */
export class ApiError extends Error {
  override name = 'ApiError';
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors;
  readonly retryAfterMs: number | null;
  /** Offline, timed out, or answered by something other than our server. */
  readonly unreachable: boolean;
  /** The app stopped waiting, so the server may still be working on the call. */
  readonly timedOut: boolean;

  constructor(answer?: Answer, { timedOut = false } = {}) {
    const detail = answer?.data?.error;
    const unreachable = !answer || (!detail && GATEWAY_STATUSES.includes(answer.status));
    super(detail?.message ?? (unreachable ? UNREACHABLE : UNEXPLAINED));
    this.status = answer?.status ?? 0;
    this.code = detail?.code ?? (unreachable ? 'unreachable' : 'unknown');
    this.fields = detail?.fields ?? {};
    this.retryAfterMs = Number(answer?.headers['retry-after']) * SECOND_MS || null;
    this.unreachable = unreachable;
    this.timedOut = timedOut;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function needsAddressProof(error: unknown): boolean {
  return hasStatus(error, 403) && error.code === 'confirm_email';
}

/** A sentence for a person, whatever was thrown. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPLAINED;
}
