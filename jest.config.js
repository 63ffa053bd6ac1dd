module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/{scripts,src,test}/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@formatjs|@notifee|@invertase|@sayem314|uuid|standard-navigation|fontkit|brotli|dfa|fflate|restructure|unicode-))',
  ],
  testTimeout: 60_000,
  // A worker's heap grows with each test file. Above about 1 GB, freeing it
  // exceeds the 500 ms in which Jest expects the worker to exit.
  workerIdleMemoryLimit: '300MB',
};
