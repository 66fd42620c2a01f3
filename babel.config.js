module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps react-native-paper's unused components out of the release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
