module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` does not exist.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
