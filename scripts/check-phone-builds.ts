import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { checkAndroidProject, readGradleScript } from './phone-builds/android-project';
import { checkIosProject, readXcodeProject } from './phone-builds/ios-project';
import { HOST, RELEASE_SETTINGS } from './phone-builds/settings';
import { run } from './shell';

type Changes = Partial<typeof RELEASE_SETTINGS>;

const scratch = mkdtempSync(join(tmpdir(), 'spectrum-phone-'));
const bundles = join(scratch, 'bundles');

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const EXPORT = `expo export --platform ios --platform android ${bytecode} --output-dir "${bundles}"`;

function checkRefusal(changes: Changes, message: RegExp): void {
  const env = { ...process.env, ...RELEASE_SETTINGS, ...changes };
  const { status, output } = spawnSync(EXPORT, { cwd: 'mobile', env, shell: true });
  assert.notEqual(status, 0);
  assert.match(output.join(), message);
}

/** These catch imports that only the web accepts, and code that Hermes cannot compile. */
function checkHermesBundles(): void {
  run(EXPORT, { cwd: 'mobile', env: RELEASE_SETTINGS });
  const { fileMetadata } = JSON.parse(readFileSync(join(bundles, 'metadata.json'), 'utf8'));
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
}

/** Prebuild rewrites the folder it runs in, so it gets a copy, which this returns. */
function generateNativeProjects(changes: Changes = {}): string {
  const root = mkdtempSync(join(scratch, 'clone-'));
  const appFolder = join(root, 'mobile');
  const leftOut = ['node_modules', 'dist', '.expo', 'ios', 'android'];
  cpSync('mobile', appFolder, {
    recursive: true,
    filter: (path) => !leftOut.includes(basename(path)),
  });
  for (const shared of ['node_modules', 'contract']) {
    symlinkSync(resolve(shared), join(root, shared), 'junction');
  }
  run('expo prebuild --no-install', {
    cwd: appFolder,
    env: { ...RELEASE_SETTINGS, ...changes, CI: '1' },
  });
  return appFolder;
}

function sentryUploads(appFolder: string): { ios: boolean; android: boolean } {
  return {
    ios: readXcodeProject(appFolder).includes('sentry-xcode.sh'),
    android: readGradleScript(appFolder).includes('sentry.gradle'),
  };
}

try {
  const needsHttps = /needs the server's https address. Set EXPO_PUBLIC_API_URL/;
  checkRefusal({ EXPO_PUBLIC_API_URL: '' }, needsHttps);
  checkRefusal({ EXPO_PUBLIC_API_URL: `http://${HOST}` }, needsHttps);
  checkRefusal({ EXPO_PUBLIC_API_URL: HOST }, /EXPO_PUBLIC_API_URL: must be an address/);
  checkRefusal({ APP_ID: 'org.my-paper.news' }, /APP_ID: must look like/);

  const appFolder = generateNativeProjects();
  checkIosProject(appFolder);
  checkAndroidProject(appFolder);
  assert.deepEqual(sentryUploads(appFolder), { ios: false, android: false });
  const withToken = generateNativeProjects({ SENTRY_AUTH_TOKEN: 'not-a-real-token' });
  assert.deepEqual(sentryUploads(withToken), { ios: true, android: true });

  checkHermesBundles();
  console.log('Both native projects and both phone bundles were generated and checked.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
