const path = require('node:path');

/** Packages that resolve to ES modules or untranspiled source under the react-native export condition. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'any-ascii',
  'immer',
  'react-redux',
  'standard-navigation',
  'uqr',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test/acceptance'],
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/jestSetup.ts'],
  testTimeout: 180_000,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: path.join(__dirname, 'babel.config.js')},
    ],
    '\\.mjs$': [
      'babel-jest',
      {configFile: path.join(__dirname, 'babel.config.js')},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
