const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const escapedServerPath = path
  .join(__dirname, 'server', path.sep)
  .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [new RegExp(`^${escapedServerPath}`)].concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
