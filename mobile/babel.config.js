module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin keeps its unused components out of a release bundle.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
