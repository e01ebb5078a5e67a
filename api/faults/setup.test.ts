import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, chownSync, existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { prepareSite, refusedWith, runCommand } from './server-process';

const NOBODY = 65534;

async function stoppedSite() {
  const site = await prepareSite('embedded');
  const instance = await site.startInstance();
  await instance.signal('SIGTERM');
  return instance.env;
}

test('a .env with a byte order mark and a line of spaces loses no setting, and UTF-16 is refused', async () => {
  const cwd = (await prepareSite('embedded')).settings.DATA_DIR;
  const text = '\uFEFFPORT=eighty\r\n   \r\nTRUST_PROXY=yes\r\n';
  writeFileSync(join(cwd, '.env'), text);
  const refusal = await runCommand(['serve'], {}, { cwd });
  expect(refusal).toEqual(refusedWith('PORT: must be'));
  expect(refusal).toEqual(refusedWith('TRUST_PROXY: must be'));
  expect(await runCommand(['serve'], { PORT: '80' }, { cwd })).not.toEqual(refusedWith('PORT'));

  writeFileSync(join(cwd, '.env'), text, 'utf16le');
  expect(await runCommand(['serve'], {}, { cwd })).toEqual(refusedWith('Save it as UTF-8'));
});

test('an https address with no relay is refused', async () => {
  const { settings } = await prepareSite('embedded');
  const env = { ...settings, PUBLIC_URL: 'https://news.example.org', TRUST_PROXY: '1' };
  expect(await runCommand(['serve'], env)).toEqual(
    refusedWith('SMTP_URL: is required when PUBLIC_URL is https'),
  );
});

test("root leaves no file in the service's folder, and one left there is named", async ({
  skip,
}) => {
  if (process.getuid?.() !== 0) skip('Acting as two users needs root.');
  const settings = await stoppedSite();
  const { DATA_DIR } = settings;
  execFileSync('chown', ['-R', String(NOBODY), DATA_DIR]);
  expect(await runCommand(['backup', join(DATA_DIR, 'copy')], settings)).toEqual(
    refusedWith(`Run this command as that user: sudo -u '#${NOBODY}'`),
  );
  expect(String(execFileSync('find', [DATA_DIR, '-user', 'root']))).toBe('');

  const control = join(DATA_DIR, 'database/global/pg_control');
  chownSync(control, 0, 0);
  chmodSync(control, 0o600);
  if (spawnSync('test', ['-r', process.cwd()], { uid: NOBODY }).status !== 0)
    skip('Other users cannot read this checkout.');
  expect(await runCommand(['serve'], settings, { uid: NOBODY, cwd: DATA_DIR })).toEqual(
    refusedWith(`This user cannot write ${control}`),
  );
});

test('a damaged folder is named as such, and is not made anew', async () => {
  const settings = await stoppedSite();
  const inDatabase = (name: string) => join(settings.DATA_DIR, 'database', name);
  const damaged = refusedWith('the folder is damaged: move it aside and restore a backup');

  renameSync(inDatabase('PG_VERSION'), inDatabase('aside'));
  expect(await runCommand(['serve'], settings)).toEqual(damaged);
  expect(existsSync(inDatabase('PG_VERSION'))).toBe(false);

  renameSync(inDatabase('aside'), inDatabase('PG_VERSION'));
  writeFileSync(inDatabase('global/pg_control'), 'cut off');
  expect(await runCommand(['serve'], settings)).toEqual(damaged);
});

test('systemd finds nothing wrong with the unit', () => {
  const args = ['verify', 'hosting/opinion-spectrum.service'];
  expect(spawnSync('systemd-analyze', args, { encoding: 'utf8' })).toMatchObject({
    status: 0,
    stderr: '',
  });
});
