const { getDefaultConfig } = require('expo/metro-config');

const { slimResolver } = require('./browser/slim-resolver');

const config = getDefaultConfig(__dirname);

// The settings are compiled in, so code that was cached with other values must not be reused.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

config.resolver.resolveRequest = slimResolver;

module.exports = config;
