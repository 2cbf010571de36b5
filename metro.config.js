const { getDefaultConfig } = require('expo/metro-config');

const applySharedConfig = require('./metro.shared');

module.exports = applySharedConfig(getDefaultConfig(__dirname));
