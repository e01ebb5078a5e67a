import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { exportApp, PLATFORMS } from './phone-bundles';

// Every argument goes to Playwright. `--project ios` also spares the other platform's export.
const { project } = parseArgs({ strict: false, options: { project: { type: 'string' } } }).values;

for (const platform of PLATFORMS) {
  if (!project || project === platform) await exportApp(platform);
}

// Without the equals sign, Playwright takes the file names that follow for more projects.
const rest = process.argv.slice(2).filter((arg) => arg !== project);
const args = [
  'test',
  '--config',
  'e2e/phone',
  ...rest.map((arg) => (arg === '--project' ? `${arg}=${project}` : arg)),
];
process.exitCode = spawnSync('playwright', args, { stdio: 'inherit' }).status ?? 1;
