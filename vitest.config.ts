import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { findPostgres } from './api/test/support/postgres-cluster.ts';

const patient = { testTimeout: 60_000, hookTimeout: 60_000, expect: { poll: { timeout: 20_000 } } };
const apiSuite = {
  ...patient,
  include: ['api/test/**/*.test.ts'],
  setupFiles: ['api/test/support/choose-database.ts'],
  // Lets a test run the app's own modules against the real server.
  alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) },
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...patient, name: 'units', include: ['{contract,api}/src/**/*.test.ts'] } },
      { test: { ...apiSuite, name: 'embedded' } },
      ...(findPostgres()
        ? [
            {
              test: {
                ...apiSuite,
                name: 'postgres',
                globalSetup: 'api/test/support/postgres-setup.ts',
              },
            },
          ]
        : []),
    ],
  },
});
