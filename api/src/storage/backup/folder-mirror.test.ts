import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { mirrorFolder } from './folder-mirror';

test('a later pass follows every change, even one that keeps its time, and skips the rest', async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'spectrum-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const [source, target] = [join(folder, 'source'), join(folder, 'target')];
  const [longAgo, justNow] = [new Date(2020, 0), new Date()];
  function write(name: string, text: string, time: Date) {
    fs.writeFileSync(join(source, name), text);
    fs.utimesSync(join(source, name), time, time);
  }
  const copyOf = (name: string) => fs.readFileSync(join(target, name), 'utf8');

  fs.mkdirSync(join(source, 'empty'), { recursive: true });
  for (const name of ['kept', 'edited', 'removed']) write(name, 'old', longAgo);
  write('busy', 'old', justNow);
  const update = mirrorFolder(source, target);
  await update();

  for (const name of ['edited', 'busy']) write(name, 'new', justNow);
  write('added', 'new', longAgo);
  fs.rmSync(join(source, 'removed'));
  fs.writeFileSync(join(target, 'kept'), 'not copied again');
  await update();

  expect(fs.readdirSync(target)).toEqual(fs.readdirSync(source));
  expect(['edited', 'busy', 'added'].map(copyOf)).toEqual(['new', 'new', 'new']);
  expect(copyOf('kept')).toBe('not copied again');
});
