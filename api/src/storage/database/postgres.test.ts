import { expect, test } from 'vitest';

import { withVerifiedTls } from './postgres';

test.for([
  ['postgres://db.example.org/news', 'verify-full'],
  ['postgres://db.example.org/news?sslmode=no-verify', 'verify-full'],
  ['postgres://localhost/news?host=db.example.org', 'verify-full'],
  ['postgres://db.example.org/news?sslmode=disable', 'disable'],
  ['postgres://127.0.0.1/news', 'disable'],
  ['postgres:///news?host=/run/postgresql', 'disable'],
])('%s connects with sslmode=%s', ([url, mode]) => {
  expect(new URL(withVerifiedTls(url)).searchParams.get('sslmode')).toBe(mode);
});
