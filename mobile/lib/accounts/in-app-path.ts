/** One leading slash, then no second one, backslash or space that could make it another host's. */
const IN_APP_PATH = /^\/(?!\/)[^\s\\]*$/;

export function isSignInPath(path: string): boolean {
  return /^\/sign-in(?:[/?#]|$)/.test(path);
}

/** The path if a reader may be sent there after signing in, else null. */
export function safeReturnPath(path: unknown): string | null {
  return typeof path === 'string' && IN_APP_PATH.test(path) && !isSignInPath(path) ? path : null;
}
