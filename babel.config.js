module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset cannot pass options to the worklets plugin, so the plugin is listed separately.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb }],
    ],
  };
};
