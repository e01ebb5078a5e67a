import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

/** The web build talks to the server that sent it. Only a development build can lack an address. */
export const SERVER_URL =
  Platform.OS === 'web' ? location.origin : (extra.apiUrl ?? 'http://127.0.0.1:3000');

export const SENTRY_DSN = extra.sentryDsn;
