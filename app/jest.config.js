const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    // Axios's React Native build needs a real XMLHttpRequest.
    '^axios$': require.resolve('axios'),
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '\\.css$': '<rootDir>/test/emptyModule.ts',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|nativewind|color))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
