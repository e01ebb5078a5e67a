import { ApiError } from './api-error';

const NOT_APPLIED = { code: 'not_applied', message: "That didn't go through. Try again." };

/** The write may have happened all the same: no answer came, or the server failed part-way. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === NOT_APPLIED.code) return false;
  return error.unreachable || error.status >= 500;
}

/**
 * Sends a write. If its outcome is unknown, `verify` asks the server: it gives the write's result
 * if the write happened, and undefined if not. Where that settles nothing, the error thrown still
 * passes `isOutcomeUnknown`. Any other error means that the write did not happen.
 */
export async function writeAndVerify<Result>(
  write: () => Promise<Result>,
  verify: () => Promise<Result | undefined>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof ApiError && isOutcomeUnknown(error))) throw error;
    const result = await verify().catch(() => Promise.reject(error));
    if (result !== undefined) return result;
    if (error.timedOut) throw error;
    throw new ApiError({ status: error.status, data: { error: NOT_APPLIED }, headers: {} });
  }
}
