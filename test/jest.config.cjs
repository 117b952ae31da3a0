const path = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, presetBabelOptions] = androidPreset.transform[SOURCE_PATTERN];
const babelTransform = [
  'babel-jest',
  { ...presetBabelOptions, configFile: require.resolve('drywake-mobile/config/babel') },
];
const ESM_PACKAGES =
  'lucide-react-native|@shopify/flash-list|uuid|p-limit|yocto-queue|d3-|internmap';

module.exports = {
  ...androidPreset,
  rootDir: path.join(__dirname, '..'),
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
  // Babel compiles the routes inside the first test.
  testTimeout: 180_000,
  resolver: require.resolve('react-native-worklets/jest/resolver.js'),
  transform: {
    ...androidPreset.transform,
    [SOURCE_PATTERN]: babelTransform,
    '\\.mjs$': babelTransform,
  },
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES}|`),
  ),
  globalSetup: '<rootDir>/test/native/compileStyles.cjs',
};
