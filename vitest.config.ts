import { defineConfig } from 'vitest/config';

const ALL = [
  'packages/*/src/**/*.test.ts',
  'apps/server/src/**/*.test.ts',
  'e2e/**/*.test.ts',
  'scripts/**/*.test.ts',
];

/**
 * `.ci/hosted` starts the real services that `e2e/hosted` needs. It leaves out the slow tests that use no database or
 * only the embedded one, and the simulator, which has its own turn on Postgres.
 */
const LEFT_OUT = process.env.TEST_S3_URL
  ? ['e2e/{simulator/*,guards/readers*,strain/full-disk*,sync/weak-links*,verdicts/any-order*}']
  : ['e2e/hosted/**'];

/** These take half a minute or more each, and so are no part of `npm test`. */
const STRAIN = [
  'e2e/strain/*.test.ts',
  'e2e/api/{journal,restores}.test.ts',
  'e2e/sync/weak-links.test.ts',
  'e2e/verdicts/any-order.test.ts',
];

/** A file that changes a module, a global or the clock belongs here, and gets a process of its own. */
const APART = [
  'apps/server/src/**/*.test.ts',
  'e2e/{guards,hosted,simulator}/**/*.test.ts',
  'e2e/api/{photos,stytch,upkeep}.test.ts',
  'e2e/sync/small-phone.test.ts',
  'packages/device/src/auto-sync.test.ts',
  'packages/domain/src/values/money.test.ts',
];

const common = {
  testTimeout: 60_000,
  hookTimeout: 90_000,
  execArgv: ['--disable-warning=ExperimentalWarning'],
};

export default defineConfig({
  test: {
    globalSetup: 'e2e/support/empty-store.ts',
    // By default one core is left free, which on two cores runs the files one at a time.
    maxWorkers: '100%',
    projects: [
      { test: { ...common, name: 'apart', include: APART, exclude: LEFT_OUT } },
      { test: { ...common, name: 'strain', include: STRAIN, exclude: LEFT_OUT } },
      // Loading the server's modules takes longer than many a file's tests, so the rest share what is loaded.
      {
        test: {
          ...common,
          name: 'together',
          include: ALL,
          exclude: [...APART, ...STRAIN, ...LEFT_OUT],
          isolate: false,
        },
      },
    ],
  },
});
