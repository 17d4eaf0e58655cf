const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder ships with the web app.
config.resolver.assetExts.push('wasm');

// On two cores, the default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
