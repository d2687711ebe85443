const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const apiUrl = require('./apiUrl.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map((folder) => join(__dirname, folder)),
  // Without this, Metro's cache would keep the address of an earlier build.
  cacheVersion: apiUrl({ isRelease: false }),
});
