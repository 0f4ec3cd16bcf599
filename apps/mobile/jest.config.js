const { transform } = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [babelJest, options] = transform[SOURCE];
const compile = [babelJest, { ...options, plugins: ['dynamic-import-node'] }];

/** These ship as ES modules or uncompiled, and Jest runs CommonJS. */
const COMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'standard-navigation',
  'gifted-charts-core',
  'lucide-react-native',
  'sonner-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'make-plural',
  '@?msw',
  '@open-draft',
  'rettime',
  'until-async',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { [SOURCE]: compile, '\\.mjs$': compile },
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
  // msw hides its Node entry from React Native.
  moduleNameMapper: { '^msw/node$': require.resolve('msw/node') },
  setupFilesAfterEnv: ['./test/setup.ts'],
  testTimeout: 60_000,
};
