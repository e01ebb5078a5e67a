import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { APP_VERSION } from '@/lib/platform/app-version';

import { routeOf, scrubEvent } from './scrub';

/** These catch errors and name the platform. Other defaults record addresses, taps and the console. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe', 'SdkInfo'];

type Reporter = {
  reportError(error: unknown): void;
  reportCall(call: { method: string; url: string }, status: number): void;
};

export function startSentry(dsn: string): Reporter {
  Sentry.init({
    dsn,
    release: `opinion-spectrum@${APP_VERSION}`,
    // The native SDKs send events and breadcrumbs of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    initialScope: { tags: { os: Platform.OS } },
    beforeSend: scrubEvent,
  });

  return {
    reportError: (error) => Sentry.captureException(error),
    reportCall({ method, url }, status) {
      const call = `${method} ${routeOf(url)}`;
      Sentry.captureMessage(`${call} ${status}`, { level: 'error', tags: { call, status } });
    },
  };
}
