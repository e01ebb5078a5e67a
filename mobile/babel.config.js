/** A browser runs worklets as plain functions, so it needs no second copy of their source. */
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

const WEB_PRESETS = [
  { plugins: [['react-native-worklets/plugin', WEB_WORKLETS]] },
  ['babel-preset-expo', { worklets: false, reanimated: false }],
];

module.exports = (api) => ({
  presets: api.caller((caller) => caller?.platform === 'web') ? WEB_PRESETS : ['babel-preset-expo'],
  // Paper's plugin keeps its unused components out of a release bundle.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  // Jest cannot run the `import()` that loads the schemas.
  overrides: api.env('test')
    ? [{ test: './lib/ui/forms.ts', plugins: ['dynamic-import-node'] }]
    : [],
});
