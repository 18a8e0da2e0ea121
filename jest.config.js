const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [skipped, ...otherSkipped] = transformIgnorePatterns;
const ES_MODULES = 'p-limit|yocto-queue|react-error-boundary';
const transforms = {
  transformIgnorePatterns: [skipped.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherSkipped],
};

const ROOTS = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@tools/(.*)$': '<rootDir>/tools/$1',
};

const native = (platform) => ({
  ...transforms,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/setup.ts'],
  moduleNameMapper: {
    ...ROOTS,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  // A worker grows past 1 GB, and freeing that outlasts the half second that Jest allows for its exit.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      ...transforms,
      displayName: 'logic',
      testEnvironment: 'node',
      moduleNameMapper: ROOTS,
      testMatch: ['<rootDir>/tests/logic/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/failOnConsoleError.ts'],
    },
    native('ios'),
    native('android'),
  ],
};
