const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro for any project that draws the app's components. */
module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
