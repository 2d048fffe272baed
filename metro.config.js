const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The API address is inlined into release bundles, so a cached transform must not outlive it.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_BASE_URL}`;

// Metro has no reason to watch the server's packages or build output.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]node_modules[\\/]/,
  /[\\/]\.cache[\\/](preview|bundles|codegen)/,
].flat();

module.exports = config;
