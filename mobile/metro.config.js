const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');

const { addCompileHint } = require('./browser/compile-hint');
const { checkSlimming, slimResolver } = require('./browser/slim-resolver');

// Expo's defaults, plus a debug id in each bundle that ties a crash report to its source map.
const config = getSentryExpoConfig(__dirname, {
  injectReleaseForWeb: false,
  unstable_beforeAssetSerializationPlugins: [addCompileHint],
});
const { apiUrl, sentryDsn } = getConfig(__dirname).exp.extra;

// The settings are compiled in, so code that was cached with other values must not be reused.
config.cacheVersion = [apiUrl, sentryDsn].join();

config.resolver.resolveRequest = slimResolver;
config.serializer.experimentalSerializerHook = checkSlimming;

config.transformer.getTransformOptions = async (_entries, { platform, dev }) => {
  // Every release passes here, whether Xcode, Gradle or `expo export` bundles it.
  if (platform !== 'web' && !dev && !apiUrl?.startsWith('https:')) {
    throw new Error(
      "A release build needs the server's https address. Set EXPO_PUBLIC_API_URL in the .env at the project's root, such as https://news.example.org.",
    );
  }
  // In a browser a module runs when it is first used, so a start skips what it never calls.
  return { transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' } };
};

module.exports = config;
