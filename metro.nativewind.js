const { withNativeWind } = require('nativewind/metro');

/** NativeWind's part of a Metro configuration, the same for the phone and the browser. */
module.exports = (config) =>
  withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
