import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { build } from 'esbuild';

import { loadDotEnv, run } from './shell';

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

async function buildIfStale({ name, sources, output, settings = '', make }: Target): Promise<void> {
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

loadDotEnv();

await buildIfStale({
  name: 'server',
  sources: 'api/src',
  output: 'api/dist',
  make: () =>
    build({
      entryPoints: ['api/src/main.ts'],
      // As deep as api/src/lib, so that paths.ts finds the package's root from either.
      outdir: 'api/dist/bundle',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      legalComments: 'linked',
      // The first two load files beside their own, and the rate limiter imports Drizzle, which
      // needs pg, by a computed name.
      external: ['@electric-sql/pglite', 'fs-native-extensions', 'drizzle-orm', 'pg'],
      // Bundled CommonJS packages still ask for Node's modules with require().
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
    }),
});

if (!process.argv.includes('--server-only')) {
  await buildIfStale({
    name: 'web app',
    sources: 'mobile',
    output: 'mobile/dist',
    settings: JSON.stringify(
      Object.entries(process.env)
        .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
        .sort(),
    ),
    make: () => run('npm run build:web --workspace mobile'),
  });
}
