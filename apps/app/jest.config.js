// The screens as a phone runs them, over real SQLite. See docs/architecture.md.
const forPlatform = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _, passWithNoTests: __, ...project } = preset;
  return {
    ...project,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      '\\.md$': '<rootDir>/manual-transformer.js',
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    // Many dependencies ship only ES modules, so all but the test tools are transformed.
    transformIgnorePatterns: ['/node_modules/(@?babel|@?jest[^/]*|react|react-reconciler)/'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^~/(.*)$': '<rootDir>/src/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-modules.ts'],
  };
};

module.exports = { projects: ['ios', 'android'].map(forPlatform), testTimeout: 120_000 };
