import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_SCHEME, PALETTES, PRODUCT_NAME } from '../contract/src';
import { version } from './package.json';

const APP_ID = 'org.opinionspectrum.news';

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: 'opinion-spectrum',
  version,
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The device holds a reader's reactions, which must not travel to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.dark.card,
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.canvas,
        dark: { backgroundColor: PALETTES.dark.canvas },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  },
};

export default config;
