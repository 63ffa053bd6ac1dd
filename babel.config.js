const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The plural rules polyfill uses static blocks, which the preset rejects.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
