const reactNativePreset = require('@react-native/jest-preset');

const PROPERTY_TEST_SETUP = '<rootDir>/test/setup/propertyTests.js';

/** Packages that publish ES modules, Flow or TypeScript for React Native. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'nanoid',
  'standard-navigation',
];

// Tests of local dates expect a time zone with daylight saving. Workers inherit the variable.
process.env.TZ = 'Europe/Amsterdam';

const nodeProject = {
  testEnvironment: 'node',
  setupFiles: [PROPERTY_TEST_SETUP],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        babelrc: false,
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,server,dev,bench}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'api',
      testMatch: ['<rootDir>/test/api/**/*.test.ts'],
      globalSetup: '<rootDir>/test/api/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/api/support/globalTeardown.ts',
    },
    {
      ...reactNativePreset,
      displayName: 'app',
      testMatch: [
        '<rootDir>/{mobile/src,test/screens,test/offline,test/acceptance}/**/*.test.{ts,tsx}',
      ],
      resolver: 'react-native-worklets/jest/resolver',
      transform: {
        ...reactNativePreset.transform,
        '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/mobile/babel.config.js` }],
      },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
      setupFiles: [...reactNativePreset.setupFiles, PROPERTY_TEST_SETUP],
      setupFilesAfterEnv: ['<rootDir>/test/setup/reactNative.js'],
    },
    { ...nodeProject, displayName: 'native', testMatch: ['<rootDir>/test/native/**/*.test.ts'] },
    { ...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/test/browser/**/*.test.ts'] },
  ],
};
