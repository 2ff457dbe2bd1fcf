const runtime = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Told the version, Babel imports its helpers instead of copying them into each file.
    [
      'module:@react-native/babel-preset',
      {enableBabelRuntime: runtime.version},
    ],
  ],
  plugins: [
    // zod ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
