module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [
      {
        // Metro reaches each constant through a getter, and through one more for each index.ts.
        // The engine is made of small functions, so that would be a large part of every tap.
        test: (file) => /[\\/]packages[\\/](shared|api-client)[\\/]src[\\/]/.test(file ?? ''),
        assumptions: { constantReexports: true },
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  };
};
