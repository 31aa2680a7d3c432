const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The sample tree is a bundled asset.
config.resolver.assetExts.push('gdz');

module.exports = config;
