module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // A screen's modules run when it is first opened, and not all at once when their file arrives.
      test: (file) => /screens.on-demand\.ts$/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
