import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['api/faults/*.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
