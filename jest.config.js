module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@rneui|@shopify/flash-list|@reduxjs|immer|react-redux|yaml))',
  ],
  // Each worker compiles React Native, and a screen test pays for that inside its timeout.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60000,
};
