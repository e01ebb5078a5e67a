import { QUIET_EXPO } from '../shell';

export const HOST = 'news.example.org';

/** A newsroom's settings. Each is given, even if blank, so that nothing comes from a real `.env`. */
export const RELEASE_SETTINGS = {
  ...QUIET_EXPO,
  APP_ID: 'org.example.news',
  APP_VERSION: '3.4.5',
  APP_BUILD_NUMBER: '67',
  EXPO_PUBLIC_API_URL: `https://${HOST}`,
  EXPO_PUBLIC_SENTRY_DSN: '',
  SENTRY_AUTH_TOKEN: '',
  SENTRY_ORG: 'example',
  SENTRY_PROJECT: 'news',
};
