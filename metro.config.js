const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The sample tree and the map data are bundled assets.
config.resolver.assetExts.push('gdz', 'bin');

module.exports = config;
