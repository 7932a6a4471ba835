const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const excludeDirectory = name =>
  new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}[\\\\/]`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro caches transformed files, which contain these values inline.
  cacheVersion: `${process.env.CLASP_API_URL} ${process.env.CLASP_WEB_URL}`,
  resolver: {blockList: ['server', '.data', 'dist'].map(excludeDirectory)},
});
