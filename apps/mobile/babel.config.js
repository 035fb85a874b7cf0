const BUNDLING = { presets: ['babel-preset-expo'] };

// What Metro does for the bundles: it implements `import()`, and loads a library on first use.
const TESTING = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [
    {
      exclude: /node_modules|\.test\.|testing/,
      presets: [['babel-preset-expo', { lazyImports: true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? TESTING : BUNDLING);
