module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where import() is unavailable.
    test: { plugins: ['dynamic-import-node'] },
  },
};
