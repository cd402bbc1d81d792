const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** NativeWind resolves its paths from the working directory, which must be the repository root. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: './global.css',
    configPath: './tailwind.config.ts',
    inlineRem: 16,
  });
