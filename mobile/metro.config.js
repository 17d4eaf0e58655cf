const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder ships with the web app.
config.resolver.assetExts.push('wasm');

module.exports = config;
