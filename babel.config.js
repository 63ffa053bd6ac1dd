const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
