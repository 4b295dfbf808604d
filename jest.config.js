const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  'nanoid',
  'nanoevents',
];

/** Tests that import React Native. They run once as iOS and once as Android; all others run on plain Node. */
const PHONE_TEST_DIRECTORIES = ['app', 'components', 'hooks', 'theme', 'services/device'].map(
  (directory) => `<rootDir>/test/${directory}/`,
);

const sharedOptions = {
  // A global lookup is slow inside Jest's sandbox, and signal processing makes millions of them.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    ...sharedOptions.moduleNameMapper,
    // Metro bundles the library's TypeScript source, so the contract tests run that too.
    '^react-native-audio-api$': 'react-native-audio-api/src',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  testMatch: PHONE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.{ts,tsx}`),
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
});

module.exports = {
  globalSetup: '<rootDir>/test/support/setTimeZone.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
