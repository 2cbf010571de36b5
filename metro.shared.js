const { withNativeWind } = require('nativewind/metro');

/** Adds the settings that the phone and browser builds share to a Metro `config`. */
module.exports = function applySharedConfig(config) {
  // Inline requires evaluate a module at its first use, so launch skips those Home does not need.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
