const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const appVariableNames = require('./appVariableNames.json');

const localDirectoryPattern = path.join(__dirname, 'local').replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a cached transform is stale once one of them changes.
  cacheVersion: JSON.stringify(appVariableNames.map((name) => process.env[name])),
  resolver: {
    // The local stacks write their builds and uploads there, which Metro would crawl and watch.
    blockList: [new RegExp(`^${localDirectoryPattern}`)],
  },
});
