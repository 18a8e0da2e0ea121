const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [skipped, ...otherSkipped] = transformIgnorePatterns;
const ES_MODULES = 'p-limit|yocto-queue|react-error-boundary';
const transforms = {
  transformIgnorePatterns: [skipped.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherSkipped],
};

const native = (platform) => ({
  ...transforms,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/setup.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...transforms,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/logic/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/failOnConsoleError.ts'],
    },
    native('ios'),
    native('android'),
  ],
};
