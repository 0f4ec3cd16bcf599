const { transform } = require('jest-expo/jest-preset');

const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
const librariesNamed = (names) => `/node_modules/(${names.join('|')})/.*\\.m?[jt]sx?$`;

const WITH_FLOW_TYPES = ['react-native', '@react-native', '@react-native-community'];
const WITH_WORKLETS = ['react-native-(reanimated|worklets|gesture-handler)', 'sonner-native'];

/** These ship as ES modules or uncompiled, and Jest runs CommonJS. */
const COMPILED = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  'standard-navigation',
  'gifted-charts-core',
  'lucide-react-native',
  'sonner-native',
  'react-redux',
  'immer',
  'make-plural',
  '@?msw',
  '@open-draft',
  'rettime',
  'until-async',
];

const esbuildOptions = {
  format: 'cjs',
  jsx: 'automatic',
  supported: { 'dynamic-import': false },
  define: { 'process.env.EXPO_OS': '"ios"' },
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
};

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [librariesNamed(WITH_FLOW_TYPES)]: [babelJest, babelOptions],
    // The app uses little of these, and what is imported lazily is compiled only if it is used.
    [librariesNamed(WITH_WORKLETS)]: [
      babelJest,
      { ...babelOptions, presets: [require.resolve('./test/lazy-preset.cjs')] },
    ],
    '/apps/mobile/(src|test)/.*\\.tsx?$': [babelJest, { ...babelOptions, plugins: ['dynamic-import-node'] }],
    '\\.m?[jt]sx?$': ['<rootDir>/test/esbuild-transformer.cjs', esbuildOptions],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // msw hides its Node entry from React Native.
  moduleNameMapper: { '^msw/node$': require.resolve('msw/node') },
  // React reads these for every element, and a global is slow to reach in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  maxWorkers: '50%',
  testTimeout: 60_000,
};
