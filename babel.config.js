module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports to single components, so the others stay out of the bundle.
  plugins: ['react-native-paper/babel'],
};
