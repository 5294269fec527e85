const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const localDirectoryPattern = path.join(__dirname, 'local').replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The local stacks write their builds and uploads there, which Metro would crawl and watch.
    blockList: [new RegExp(`^${localDirectoryPattern}`)],
  },
});
