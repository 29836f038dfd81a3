const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
};

const SCREEN_TESTS = '<rootDir>/tests/**/*.test.tsx';
const LOGIC_TESTS = '<rootDir>/tests/**/*.test.ts';

function createProject(platform, testMatch) {
  // The preset's own caller lacks `supportsReactCompiler`, which Metro sets for the release.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    testMatch,
  };
}

// Screen tests run under both presets. Logic tests do not depend on the platform and run once.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', [SCREEN_TESTS]),
    createProject('android', [SCREEN_TESTS, LOGIC_TESTS]),
  ],
};
