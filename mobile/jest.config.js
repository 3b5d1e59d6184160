// Screens are tested once as iOS and once as Android. Files ending in .test.ts run in vitest.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Projects with one id share their compiled files.
  id: 'screens',
  transform: { '\\.[jt]sx?$': ['<rootDir>/testing/compile-once.js', { platform }] },
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/device-mocks.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-error-boundary|uuid|p-limit|yocto-queue))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// On a cold cache, the first test of each worker also compiles React Native.
module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-server-process.js',
  testTimeout: 480_000,
};
