import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_SCHEME, PRODUCT_NAME } from '@opinion-spectrum/contract';
import plist, { type PlistObject } from 'plist';

import { HOST, RELEASE_SETTINGS } from './settings';

const TARGET = PRODUCT_NAME.replaceAll(' ', '');

const column = (rows: unknown, key: string): unknown[] =>
  (rows as PlistObject[]).flatMap((row): unknown => row[key]).sort();

export const readXcodeProject = (appFolder: string): string =>
  readFileSync(join(appFolder, `ios/${TARGET}.xcodeproj/project.pbxproj`), 'utf8');

export function checkIosProject(appFolder: string): void {
  const sources = join(appFolder, 'ios', TARGET);
  const readPlist = (name: string): PlistObject =>
    plist.parse(readFileSync(join(sources, name), 'utf8')) as PlistObject;

  const project = readXcodeProject(appFolder);
  assert.match(project, new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${RELEASE_SETTINGS.APP_ID}"?;`));
  assert.match(project, /PrivacyInfo.xcprivacy in Resources/);
  // mobile/constants/symbols.d.ts holds the app to this version's symbols.
  assert.deepEqual(
    new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g)),
    new Set(['16.4']),
  );

  const info = readPlist('Info.plist');
  assert.equal(info.CFBundleShortVersionString, RELEASE_SETTINGS.APP_VERSION);
  assert.equal(info.CFBundleVersion, RELEASE_SETTINGS.APP_BUILD_NUMBER);
  assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  assert.match(JSON.stringify(info.UIApplicationSceneManifest), /UISceneDelegateClassName/);
  assert.ok(column(info.CFBundleURLTypes, 'CFBundleURLSchemes').includes(APP_SCHEME));
  const permissions = Object.keys(info).filter((key) =>
    /UsageDescription|BackgroundModes/.test(key),
  );
  assert.deepEqual(permissions.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);

  assert.deepEqual(readPlist(`${TARGET}.entitlements`), {
    'com.apple.developer.associated-domains': [`applinks:${HOST}`, `webcredentials:${HOST}`],
  });

  const privacy = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(
    column(privacy.NSPrivacyCollectedDataTypes, 'NSPrivacyCollectedDataType'),
    [
      'EmailAddress',
      'OtherUserContent',
      'PhotosorVideos',
      'ProductInteraction',
      'SensitiveInfo',
      'UserID',
    ].map((kind) => `NSPrivacyCollectedDataType${kind}`),
  );
  assert.deepEqual(
    column(privacy.NSPrivacyAccessedAPITypes, 'NSPrivacyAccessedAPIType'),
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      (api) => `NSPrivacyAccessedAPICategory${api}`,
    ),
  );
}
