module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin keeps its unused components out of a release bundle.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  // Jest cannot run the `import()` that loads the schemas.
  overrides: api.env('test') ? [{ test: './lib/forms.ts', plugins: ['dynamic-import-node'] }] : [],
});
