import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DAY_MS } from '@opinion-spectrum/contract';
import { simpleParser } from 'mailparser';
import { expect, onTestFinished, test, vi } from 'vitest';

import { newAddress, tokenIn } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom({ SMTP_URL: '', MAIL_FROM: '' });
const folder = join(newsroom.services.config.dataDir, 'mail');

/** Asks for a link with or without a terminal, and gives what was saved and printed. */
async function savedLink(isTTY: boolean) {
  const wasTTY = process.stdout.isTTY;
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  process.stdout.isTTY = isTTY;
  onTestFinished(() => {
    process.stdout.isTTY = wasTTY;
    printed.mockRestore();
  });
  await succeeded(newsroom.guest.post('/auth/email-link', { email: newAddress() }));
  await newsroom.runJobs();
  const path = join(folder, readdirSync(folder).sort().at(-1)!);
  const link = /http\S+/.exec((await simpleParser(readFileSync(path))).text!)![0];
  return { path, link, printed: printed.mock.calls.join() };
}

test('without a relay, mail is a private file of which the log shows only the path', async () => {
  const { path, link, printed } = await savedLink(false);
  const token = tokenIn(link);
  expect(statSync(path).mode & 0o777).toBe(0o600);
  expect(printed).toBe('');
  expect(newsroom.logLines.join('')).toContain(path);
  expect(newsroom.logLines.join('')).not.toContain(token);
  expect(await (await fetch(`${newsroom.url}/mail/${basename(path)}`)).text()).not.toContain(
    'Subject:',
  );
  expect((await newsroom.guest.post('/auth/email-link/verify', { token })).status).toBe(200);
});

test('a terminal shows the link', async () => {
  const { link, printed } = await savedLink(true);
  expect(printed).toContain(link);
});

test('saved mail is kept for seven days', async () => {
  const { path } = await savedLink(false);
  await newsroom.advance(6 * DAY_MS);
  expect(readdirSync(folder)).toContain(basename(path));
  await newsroom.advance(2 * DAY_MS);
  expect(readdirSync(folder)).toEqual([]);
});
