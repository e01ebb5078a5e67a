import { execSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

/** Keeps a script's source map, if it has one, true after a line was added at the script's top. */
export function shiftSourceMap(script: string): void {
  const file = `${script}.map`;
  if (!existsSync(file)) return;
  const map: { mappings: string } = JSON.parse(readFileSync(file, 'utf8'));
  writeFileSync(file, JSON.stringify({ ...map, mappings: `;${map.mappings}` }));
}

/** The export makes maps only when SENTRY_AUTH_TOKEN is set. Sentry gets them, and readers do not. */
export function moveToSentry(maps: string[]): void {
  if (maps.length === 0) return;
  execSync('sentry-cli sourcemaps upload dist/_expo', { stdio: 'inherit' });
  for (const map of maps) rmSync(map);
}
