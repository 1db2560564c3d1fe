const { expo } = require('../app.json');

// Paths are relative to this directory. The native plugins matter only to a release build.
module.exports = {
  ...expo,
  icon: `../${expo.icon}`,
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { ...expo.experiments, typedRoutes: false },
};
