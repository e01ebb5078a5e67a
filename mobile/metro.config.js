const { getDefaultConfig } = require('expo/metro-config');

const { slimResolver } = require('./browser/slim-resolver');

const config = getDefaultConfig(__dirname);

// The settings are compiled in, so code that was cached with other values must not be reused.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

config.resolver.resolveRequest = slimResolver;

// In a browser a module runs when it is first used, so a start skips what it never calls.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
