import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/*/src/**/*.test.ts',
      'apps/server/src/**/*.test.ts',
      'e2e/**/*.test.ts',
      'scripts/**/*.test.ts',
    ],
    globalSetup: 'e2e/support/empty-store.ts',
    testTimeout: 60_000,
    hookTimeout: 90_000,
    execArgv: ['--disable-warning=ExperimentalWarning'],
  },
});
