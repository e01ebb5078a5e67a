#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { version } from '../../package.json';
import { type Config, readConfig } from './lib/config';
import { errorCode } from './lib/log';
import { SetupError } from './lib/refusal';

const HELP = `Usage: opinion-spectrum COMMAND

  serve           Serve the app and its API
  backup FILE     Write a backup of the embedded database, whether or not it is being served
  restore FILE    Load a backup into an empty database, embedded or PostgreSQL

  -h, --help      Show this text
  -v, --version   Show the version

Settings come from the environment or from ./.env. See docs/settings.md.`;

function loadConfig(): Config {
  if (existsSync('.env')) process.loadEnvFile();
  return readConfig(process.env);
}

async function serve(config: Config): Promise<void> {
  const { startServer } = await import('./server');
  const server = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  server.services.storage.log.info(`Serving ${config.publicUrl}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);
  const [command, ...files] = positionals;
  if (command === 'serve' && files.length === 0) return serve(loadConfig());
  throw new SetupError(HELP);
}

try {
  await main();
} catch (error) {
  const mendable = error instanceof SetupError || errorCode(error)?.startsWith('ERR_PARSE_ARGS');
  console.error(mendable && error instanceof Error ? error.message : error);
  process.exit(1);
}
