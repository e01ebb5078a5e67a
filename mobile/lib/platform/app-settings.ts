import Constants from 'expo-constants';

const extra: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

/** Without a setting, the web build talks to the server that sent it. */
export const SERVER_URL = (
  extra.apiUrl ||
  globalThis.location?.origin ||
  'http://127.0.0.1:3000'
).replace(/\/+$/, '');

export const SENTRY_DSN = extra.sentryDsn;
