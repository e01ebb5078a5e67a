import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { routeOf, scrubEvent } from './scrub';

/** These catch unhandled errors. The other defaults record addresses, taps and the console. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe'];

type Reporter = {
  reportError(error: unknown): void;
  reportCall(call: { method: string; url: string }, status: number): void;
};

export function startSentry(dsn: string): Reporter {
  Sentry.init({
    dsn,
    release: `opinion-spectrum@${Constants.expoConfig?.version}`,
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
