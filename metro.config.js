const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const blockList = ['server', 'build'].map(
  directory => new RegExp(`^${path.join(__dirname, directory)}/`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } });
