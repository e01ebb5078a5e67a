import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import type { BuildSettings } from './build-settings';

/** What the server keeps with an account. Apple counts a political opinion as sensitive. */
const ACCOUNT_DATA = [
  'EmailAddress',
  'UserID',
  'SensitiveInfo',
  'ProductInteraction',
  'OtherUserContent',
  'PhotosorVideos',
];

/** Apple's codes for why React Native and Expo's modules call these APIs, from their own manifests. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

export function iosConfig({
  appId,
  buildNumber,
  linkHost,
  sentryDsn,
}: BuildSettings): ExpoConfig['ios'] {
  const collected = sentryDsn ? [...ACCOUNT_DATA, 'CrashData'] : ACCOUNT_DATA;
  return {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: linkHost
      ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`]
      : undefined,
    // The only encryption is the system's own: https and the keychain.
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collected.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA.includes(kind),
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  };
}

/** expo-notifications always asks for remote push, which a local notification does not need. */
export function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
}
