const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the repository root, outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];

// The browser tests then run modules in the same order as the phone does.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
