import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'dotenv';

import { APP_ID } from '../../contract/src';
import { version } from '../package.json';

export type BuildSettings = {
  appId: string;
  version: string;
  buildNumber: number;
  apiUrl?: string;
  /** The host whose links open the app. Phones verify only https on its usual port. */
  linkHost?: string;
  sentryDsn?: string;
  /** Where source maps go, if there is a token. It never holds the token. */
  sentryUpload?: { organization?: string; project?: string; url?: string };
};

const FORMATS: Record<string, { pattern: RegExp; rule: string }> = {
  APP_ID,
  APP_VERSION: { pattern: /^\d+\.\d+\.\d+$/, rule: 'must be three numbers, such as 1.4.0' },
  APP_BUILD_NUMBER: {
    pattern: /^[1-9]\d{0,8}$/,
    rule: 'must be a whole number from 1 to 999999999',
  },
  EXPO_PUBLIC_API_URL: {
    pattern: /^https?:\/\/([\p{L}\d.-]+|\[[\da-f:]+\])(:\d+)?\/*$/iu,
    rule: 'must be an address with no path, such as https://news.example.org',
  },
};

/** Xcode and Gradle do not inherit the shell that ran prebuild, so this reads the root `.env` itself. */
export function readBuildSettings(appFolder: string): BuildSettings {
  const file = join(appFolder, '../.env');
  const saved = existsSync(file) ? parse(readFileSync(file, 'utf8')) : {};
  const environment: Record<string, string | undefined> = { ...saved, ...process.env };

  function setting(name: string): string | undefined {
    const value = environment[name]?.trim() || undefined;
    const format = FORMATS[name];
    if (value && format && !format.pattern.test(value)) throw new Error(`${name}: ${format.rule}`);
    return value;
  }

  const address = setting('EXPO_PUBLIC_API_URL');
  const server = address ? new URL(address) : undefined;
  const sentryProject = {
    organization: setting('SENTRY_ORG'),
    project: setting('SENTRY_PROJECT'),
    url: setting('SENTRY_URL'),
  };
  return {
    appId: setting('APP_ID') ?? APP_ID.fallback,
    version: setting('APP_VERSION') ?? version,
    buildNumber: Number(setting('APP_BUILD_NUMBER') ?? 1),
    apiUrl: server?.origin,
    linkHost: server?.protocol === 'https:' && !server.port ? server.hostname : undefined,
    sentryDsn: setting('EXPO_PUBLIC_SENTRY_DSN'),
    sentryUpload: setting('SENTRY_AUTH_TOKEN') ? sentryProject : undefined,
  };
}
