import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { APP_SCHEME, PALETTES, PRODUCT_NAME } from '../contract/src';
import { androidConfig } from './native/android-config';
import { readBuildSettings } from './native/build-settings';
import { iosConfig, withoutRemotePush } from './native/ios-config';

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
  // iOS 27 stops an app at launch unless it has a scene manifest.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash.png',
      imageWidth: 120,
      backgroundColor: PALETTES.light.canvas,
      dark: { backgroundColor: PALETTES.dark.canvas },
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/images/notification-icon.png', color: PALETTES.light.accent },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  // The app asks for neither permission. The App Store wants both texts because the library could.
  [
    'expo-image-picker',
    {
      photosPermission: 'Editors can choose a picture for a topic.',
      cameraPermission: 'Editors can add a picture to a topic.',
      microphonePermission: false,
    },
  ],
  '@react-native-community/datetimepicker',
];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(projectRoot);
  const { version, apiUrl, sentryDsn, sentryUpload } = settings;
  return withoutRemotePush({
    name: PRODUCT_NAME,
    slug: 'opinion-spectrum',
    version,
    scheme: APP_SCHEME,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: iosConfig(settings),
    android: androidConfig(settings),
    web: { output: 'single', favicon: './assets/images/favicon.png' },
    // Sentry's plugin adds an upload to the native build, which fails without a token.
    plugins: sentryUpload ? [...PLUGINS, ['@sentry/react-native/expo', sentryUpload]] : PLUGINS,
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { apiUrl, sentryDsn },
  });
}
