import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

const NOT_AN_INPUT =
  /^(\.|node_modules$|dist$|ios$|android$|test$|expo-env\.d\.ts$)|\.(test\.tsx?|tsbuildinfo)$/;

function inputsUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_AN_INPUT.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? inputsUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

type Target = {
  name: string;
  sources: string;
  output: string;
  settings?: string;
  make: () => Promise<unknown> | unknown;
};

export async function buildIfStale({
  name,
  sources,
  output,
  settings = '',
  make,
}: Target): Promise<void> {
  const hash = createHash('sha256').update(settings);
  const inputs = [
    'package.json',
    'package-lock.json',
    'scripts/build.ts',
    ...inputsUnder('contract'),
    ...inputsUnder(sources),
  ];
  for (const file of inputs.filter(existsSync)) hash.update(file).update(readFileSync(file));
  const wanted = hash.digest('hex');
  const stamp = join('.cache', `${name}-built-from`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building the ${name}.`);
  for (const outdated of [stamp, output]) rmSync(outdated, { recursive: true, force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}
