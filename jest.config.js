/** These ship ES modules, JSX or TypeScript, so Babel has to compile them too. */
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@gorhom',
  '@op-engineering',
  '@sayem314',
  'standard-navigation',
];

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,store,services,checks}/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/resolveAsMetro.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    },
  ],
};
