import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { APP_SCHEME } from '@opinion-spectrum/contract';

import { QUIET_EXPO, run } from './shell';

const scratch = mkdtempSync(join(tmpdir(), 'spectrum-phone-'));
const read = (path: string): string => readFileSync(join(scratch, path), 'utf8');

/** These catch imports that only the web accepts. */
function exportHermesBundles(): void {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  run(
    `expo export --platform ios --platform android ${bytecode} --output-dir "${join(scratch, 'bundles')}"`,
    { cwd: 'mobile', env: QUIET_EXPO },
  );
  const { fileMetadata }: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
    read('bundles/metadata.json'),
  );
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
}

/** Prebuild rewrites the folder it runs in, so it gets a copy. */
function generateNativeProjects(): void {
  const leftOut = ['node_modules', 'dist', '.expo', 'ios', 'android'];
  cpSync('mobile', join(scratch, 'mobile'), {
    recursive: true,
    filter: (path) => !leftOut.includes(basename(path)),
  });
  for (const shared of ['node_modules', 'contract']) {
    symlinkSync(resolve(shared), join(scratch, shared), 'junction');
  }
  run('expo prebuild --no-install', {
    cwd: join(scratch, 'mobile'),
    env: { ...QUIET_EXPO, CI: '1' },
  });
  assert.match(
    read('mobile/android/app/src/main/AndroidManifest.xml'),
    new RegExp(`android:scheme="${APP_SCHEME}"`),
  );
  assert.ok(existsSync(join(scratch, 'mobile/ios/Podfile')));
}

try {
  exportHermesBundles();
  generateNativeProjects();
  console.log('Both phone bundles and both native projects were generated.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
