const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = require('../mobile/metro.config').resolver.assetExts;

module.exports = config;
