// The phone's own code paths, which the browser tests never reach, against stand-ins for the native modules.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.jest.js'],
  setupFiles: ['<rootDir>/test/native/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // Victory's CommonJS build needs no Babel, which saves a first run half a minute.
  moduleNameMapper: { '^(victory-[a-z-]+)/es$': '$1', '^#((?:src|test)/.*)': '<rootDir>/$1' },
  transform: {
    '\\.[cm]?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['dynamic-import-node'],
      },
    ],
  },
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', '(?!(entities|p-limit|yocto-queue|intl-pluralrules|'),
    ...transformIgnorePatterns.slice(1),
  ],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 180_000 };
