import { build } from 'esbuild';

import { loadEnvFile } from '../api/src/lib/env-file';
import { buildIfStale } from './build-if-stale';
import { run } from './shell';

loadEnvFile();

await buildIfStale({
  name: 'server',
  sources: 'api/src',
  output: 'api/dist',
  make: () =>
    build({
      entryPoints: ['api/src/main.ts', 'api/src/workers/*.ts'],
      entryNames: '[name]',
      // As deep as api/src/lib, so that paths.ts finds the package's root from either.
      outdir: 'api/dist/bundle',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      legalComments: 'linked',
      // The first four load files beside their own, and the rate limiter imports Drizzle, which
      // needs pg, by a computed name.
      external: [
        '@electric-sql/pglite',
        'fs-native-extensions',
        'sharp',
        'tinypool',
        'drizzle-orm',
        'pg',
      ],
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
