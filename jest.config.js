/** Device tests: the app's code as iOS resolves it, with native modules mocked. */
export default {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/apps/tablet', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@noble|lucide|uuid|earcut|suncalc|react-error-boundary))',
  ],
};
