const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['server', '.output'];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
