module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    env: {
      // Takes only the Paper components that we import.
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: ['./test/support/importAsRequire.js'] },
    },
  };
};
