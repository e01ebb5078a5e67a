import { readFileSync } from 'node:fs';

import { parse } from 'dotenv';
import { expect, test } from 'vitest';

import { readConfig, SETTING_NAMES } from './config';

test('with no settings the server listens on loopback only', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://127.0.0.1:3000',
  });
});

test('settings are read as people type them', () => {
  const config = readConfig({
    PUBLIC_URL: ' HTTPS://News.Example.org/ ',
    TRUST_PROXY: '1',
    EDITOR_EMAILS: ' One@Example.org , two@example.org,',
  });
  expect(config.publicUrl).toBe('https://news.example.org');
  expect([...config.editorEmails]).toEqual(['one@example.org', 'two@example.org']);
});

test.for([
  [{ PORT: 'eighty' }, 'PORT: must be a whole number'],
  [{ PORT: '0' }, 'PORT: must be a whole number from 1'],
  [{ PUBLIC_URL: 'news.example.org' }, 'PUBLIC_URL: must be an http'],
  [{ PUBLIC_URL: 'http://example.org/news' }, 'PUBLIC_URL: must have no path'],
  [{ PUBLIC_URL: 'https://example.org' }, 'TRUST_PROXY: must count your proxies'],
  [{ DATABASE_URL: 'postgres://localhost/news' }, 'AUTH_SECRET: is required'],
  [{ DATABASE_URL: 'postgres://user:a/b#c@localhost/news' }, 'DATABASE_URL: must be a postgres://'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET: must have at least 32'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: is required'],
  [{ EDITOR_EMAILS: 'one@example.org; two@example.org' }, 'EDITOR_EMAILS: '],
] as const)('%o is refused with "%s"', ([settings, message]) => {
  expect(() => readConfig(settings)).toThrow(message);
});

test('.env.example and the settings page list every setting, and the examples are valid', () => {
  const example = parse(readFileSync('.env.example', 'utf8').replace(/^#(?=\w+=)/gm, ''));
  const firstCells = readFileSync('docs/settings.md', 'utf8').match(/^\| `[^|]+/gm)!;
  const documented = firstCells.join().match(/\w+/g)!;
  expect(Object.keys(example).sort()).toEqual(documented.sort());
  expect(documented).toEqual(expect.arrayContaining(SETTING_NAMES));
  expect(readConfig({ ...example, AUTH_SECRET: 'x'.repeat(32) }).trustedProxies).toBe(1);
});
