const { expo } = require('../app.json');

// Native projects are generated from the root config, whose asset and plugin paths are relative.
const { name, slug, version, orientation, userInterfaceStyle, backgroundColor, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
