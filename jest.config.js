/** Device tests: the app's code as iOS resolves it, with native modules mocked. */
export default {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/apps/tablet', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  maxWorkers: 2,
  setupFiles: ['<rootDir>/test/device/hermes-globals.ts', '<rootDir>/test/device/native-modules.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@noble|lucide|jose|uuid|earcut|suncalc|react-error-boundary))',
  ],
};
