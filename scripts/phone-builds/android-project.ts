import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_SCHEME } from '@opinion-spectrum/contract';

import { HOST, RELEASE_SETTINGS } from './settings';

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export const readGradleScript = (appFolder: string): string =>
  read(appFolder, 'android/app/build.gradle');

/** As Gradle merges them: those of the app and of every npm package, less those that the app removes. */
function mergedPermissions(appManifest: string): string[] {
  const libraryManifests = Object.keys(JSON.parse(read('package-lock.json')).packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => read(path));
  const entries = [
    ...[appManifest, ...libraryManifests]
      .join()
      .matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ];
  const names = new Set(entries.map(([, name = '']) => name));
  for (const [entry, name = ''] of entries) {
    if (entry.includes('tools:node="remove"')) names.delete(name);
  }
  return [...names].sort();
}

export function checkAndroidProject(appFolder: string): void {
  const { APP_ID, APP_VERSION, APP_BUILD_NUMBER } = RELEASE_SETTINGS;
  for (const line of [
    `applicationId '${APP_ID}'`,
    `versionName "${APP_VERSION}"`,
    `versionCode ${APP_BUILD_NUMBER}`,
  ]) {
    assert.ok(readGradleScript(appFolder).includes(line), line);
  }

  const sources = join(appFolder, 'android/app/src/main');
  const manifest = read(sources, 'AndroidManifest.xml');
  assert.deepEqual(
    mergedPermissions(manifest),
    [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, new RegExp(`android:scheme="${APP_SCHEME}"`));
  assert.match(
    manifest,
    /notifications.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  assert.ok(existsSync(join(sources, 'res/drawable-xxxhdpi/notification_icon.png')));

  const verified = manifest.match(
    /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s,
  )?.[0];
  assert.deepEqual(
    verified?.match(/<data [^>]+>/g),
    ['path="/"', 'path="/sign-in/verify"', 'pathPrefix="/topic/"'].map(
      (place) => `<data android:scheme="https" android:host="${HOST}" android:${place}/>`,
    ),
  );
}
