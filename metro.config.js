const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, and Metro's cache key does not include them.
  cacheVersion: JSON.stringify([process.env.API_URL, process.env.SENTRY_DSN]),
});
