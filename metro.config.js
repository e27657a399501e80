const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a transform cached for another address is stale.
  cacheVersion: `api-url:${process.env.API_URL}`,
});
