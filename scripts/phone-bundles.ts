import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildIfStale } from './build-if-stale';
import { QUIET_EXPO, run } from './shell';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The server address in the test bundles. No call is sent to it. */
export const BUILT_FOR = 'https://news.example.org';

/** A store build hands Hermes the same unminified JavaScript to compile. */
const EXPORT = 'expo export --no-bytecode --no-minify --source-maps';

const folderOf = (platform: Platform): string => resolve('.cache/phones', platform);

/** Exports the release bundle, unless the last one is up to date. */
export function exportApp(platform: Platform): Promise<void> {
  const output = folderOf(platform);
  const options = { cwd: 'mobile', env: { ...QUIET_EXPO, EXPO_PUBLIC_API_URL: BUILT_FOR } };
  return buildIfStale({
    name: `${platform} bundle`,
    sources: 'mobile',
    output,
    settings: EXPORT + BUILT_FOR,
    make() {
      run(`${EXPORT} --platform ${platform} --output-dir "${output}" > /dev/null`, options);
      run(`expo config --json --type public > "${output}/config.json"`, options);
    },
  });
}

/** The source map lies beside the bundle, with `.map` added to its name. */
export function exportedApp(platform: Platform): { bundlePath: string; config: { extra: object } } {
  const inFolder = (name: string): string => resolve(folderOf(platform), name);
  const { fileMetadata } = JSON.parse(readFileSync(inFolder('metadata.json'), 'utf8'));
  return {
    bundlePath: inFolder(fileMetadata[platform].bundle),
    config: JSON.parse(readFileSync(inFolder('config.json'), 'utf8')),
  };
}
