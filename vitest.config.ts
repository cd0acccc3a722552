import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/*/src/**/*.test.ts',
      'apps/server/src/**/*.test.ts',
      'e2e/**/*.test.ts',
      'scripts/**/*.test.ts',
    ],
    // These need the real services that .ci/hosted starts.
    exclude: process.env.TEST_S3_URL ? [] : ['e2e/hosted/**'],
    globalSetup: 'e2e/support/empty-store.ts',
    // By default one core is left free, which on two cores runs the files one at a time.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 90_000,
    execArgv: ['--disable-warning=ExperimentalWarning'],
  },
});
