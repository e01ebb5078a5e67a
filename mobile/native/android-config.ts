import type { ExpoConfig } from 'expo/config';

import { APP_LINKS, PALETTES } from '../../contract/src';
import type { BuildSettings } from './build-settings';

/** Permissions that Gradle would merge in for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-network, to read the device's address
  'android.permission.ACCESS_WIFI_STATE',
  // expo-image-picker, to take a photo
  'android.permission.CAMERA',
  // expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, for remote push
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications, for a count on the icon in each maker's launcher
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export function androidConfig({
  appId,
  buildNumber,
  linkHost,
}: BuildSettings): ExpoConfig['android'] {
  const appLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      ...APP_LINKS.paths.map((path) => ({ path })),
      ...APP_LINKS.prefixes.map((pathPrefix) => ({ pathPrefix })),
    ].map((place) => ({ scheme: 'https', host: linkHost, ...place })),
  };
  return {
    package: appId,
    versionCode: buildNumber,
    // The device holds a reader's reactions, which must not travel to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.dark.card,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: linkHost ? [appLinks] : [],
  };
}
