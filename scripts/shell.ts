import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Expo then needs no network, and reports nothing about its use. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Shows the command's output as it comes, and says whether it succeeded. */
export function succeeds(command: string, options: SpawnSyncOptions = {}): boolean {
  return (
    spawnSync(command, {
      stdio: 'inherit',
      shell: true,
      ...options,
      env: { ...process.env, ...options.env },
    }).status === 0
  );
}

export function run(command: string, options?: SpawnSyncOptions): void {
  if (!succeeds(command, options)) throw new Error(`Failed: ${command}`);
}
