import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_POSTGRES_URL;

const serverTests = (name: string, SCRATCH_POSTGRES_URL: string) => ({
  test: {
    name,
    include: ['server/**/*.test.ts'],
    // A zone far from India's, so that nothing passes by leaning on the machine's own.
    env: { SCRATCH_POSTGRES_URL, TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'server/src/testing/build-command.js',
    // The default would leave one of two cores idle.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'] } },
      serverTests('sqlite', ''),
      ...(postgresUrl ? [serverTests('postgres', postgresUrl)] : []),
    ],
  },
});
