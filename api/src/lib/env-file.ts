import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import { parse } from 'dotenv';

import { SetupError } from './refusal';

/** Adds the settings in `./.env` that the environment does not already have. */
export function loadEnvFile(): void {
  if (!existsSync('.env')) return;
  const bytes = readFileSync('.env');
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new SetupError('.env cannot be read. Save it as UTF-8 text.');
  for (const [name, value] of Object.entries(parse(bytes))) process.env[name] ??= value;
}
