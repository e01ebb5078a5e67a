import { callFailed } from '@/lib/api/client';
import { SENTRY_DSN } from '@/lib/platform/app-settings';

type Reporter = ReturnType<typeof import('./sentry').startSentry>;

let reporter: Promise<Reporter | null> | undefined;

/** Sentry is a quarter of the app's size, so it loads apart, and only when a DSN is set. */
export function startCrashReports(): void {
  const dsn = SENTRY_DSN;
  if (!dsn || reporter) return;
  reporter = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);

  callFailed.add(({ call, error }) => {
    // A 4xx is the server's answer to the reader, not a fault. The probe fails all day offline.
    const isFault = (error.status === 0 || error.status >= 500) && call.url !== '/health';
    if (isFault) void reporter?.then((sentry) => sentry?.reportCall(call, error.status));
  });
}

export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.reportError(error));
}
