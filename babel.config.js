module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, where a native `import()` throws.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
