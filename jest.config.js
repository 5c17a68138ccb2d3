const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const FAKE_KAKAO_PROJECT = { displayName: 'kakao', roots: ['<rootDir>/dev/kakao'], transform: {} };

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${testDirectories}/**/*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: { 'openapi\\.yaml$': '<rootDir>/test/support/openapiTransformer.js' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|axios|'),
    ),
  };
}

module.exports = {
  // Only screens and adapters differ by platform.
  projects: [
    createProject('ios', '*'),
    createProject('android', '{adapters,components}'),
    FAKE_KAKAO_PROJECT,
  ],
  testTimeout: 30_000,
};
