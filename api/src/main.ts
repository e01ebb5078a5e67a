#!/usr/bin/env node
import { parseArgs } from 'node:util';

import { version } from '../../package.json';
import { loadEnvFile } from './lib/env-file';
import { errorCode } from './lib/log';
import { SetupError } from './lib/refusal';

const HELP = `Usage: opinion-spectrum COMMAND

  serve           Serve the app and its API
  backup FILE     Write a backup of the embedded database, whether or not it is being served
  restore FILE    Load a backup into an empty database, embedded or PostgreSQL
  change-secret   Make AUTH_SECRET the database's secret, which signs everyone out

  -h, --help      Show this text
  -v, --version   Show the version

Settings come from the environment or from ./.env. See docs/settings.md.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  // Whatever the command creates is private to its owner.
  process.umask(0o077);
  loadEnvFile();

  const [command, file, extra] = positionals;
  if (command === 'serve' && !file) return (await import('./commands/serve')).serve(process.env);
  if (command === 'backup' && file && !extra)
    return (await import('./commands/backup')).backup(process.env, file);
  if (command === 'restore' && file && !extra)
    return (await import('./commands/restore')).restore(process.env, file);
  if (command === 'change-secret' && !file)
    return (await import('./commands/change-secret')).changeSecret(process.env);
  throw new SetupError(HELP);
}

try {
  await main();
} catch (error) {
  // Node's own messages, for a bad option or a file that can't be used, say enough without a stack.
  const mendable =
    error instanceof SetupError || /^(ERR_PARSE_ARGS|E[A-Z]+$)/.test(errorCode(error) ?? '');
  console.error(mendable && error instanceof Error ? error.message : error);
  process.exit(1);
}
