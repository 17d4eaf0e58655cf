const path = require('node:path');

const { getConfig } = require('expo/config');

const { _internal, ...config } = getConfig(path.join(__dirname, '../mobile')).exp;

module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
