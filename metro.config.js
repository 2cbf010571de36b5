const { getDefaultConfig } = require('expo/metro-config');

const withStyles = require('./metro.nativewind');

module.exports = withStyles(getDefaultConfig(__dirname));
