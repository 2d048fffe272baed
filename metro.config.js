const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The API address is inlined into release bundles, so a cached transform must not outlive it.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_BASE_URL}`;

config.resolver.blockList = [
  config.resolver.blockList,
  // Metro has no reason to watch the server's packages or build output.
  /[\\/]server[\\/]node_modules[\\/]/,
  /[\\/]\.cache[\\/](preview|bundles|codegen)/,
  // An optional dependency of react-native-calendars, which only its unused agenda list requires.
  /[\\/]node_modules[\\/]moment[\\/]/,
].flat();

module.exports = config;
