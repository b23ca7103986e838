const phone = (platform) => ({
  displayName: platform,
  rootDir: 'apps/mobile',
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|@reduxjs|react-redux|react-error-boundary|@cj-tech-master|immer|nanoid|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/configs/jestSqlite.js'],
  testMatch: ['<rootDir>/{packages/*,apps/server,apps/host}/test/**/*.test.ts', '<rootDir>/test/*.test.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

module.exports = { testTimeout: 120_000, projects: [node, phone('android'), phone('ios')] };
