const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

/** Returns the Metro config of an Expo root that is nested in this repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [appConfig.projectRoot];
  config.resolver.assetExts = appConfig.resolver.assetExts;
  return config;
};
