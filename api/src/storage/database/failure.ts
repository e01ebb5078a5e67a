/** An error loses its code between threads, so it is sent as this. */
export type Failure = { message: string; code?: string };

export function failureOf(error: unknown): Failure {
  const { message, code } = error as NodeJS.ErrnoException;
  return code ? { message, code } : { message };
}

export const errorFrom = (failure: Failure): Error =>
  Object.assign(new Error(failure.message), failure);
